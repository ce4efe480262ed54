{% extends "sign_in/layout.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<p class="subtitle">We’ll email you a one-time code. If you’re new, it also creates your account.</p>
<form class="fields" method="post" action="sign-in?request={{ request_token }}" novalidate>
  <label for="email">Email address</label>
  <input id="email" name="email" type="email" value="{{ email }}" placeholder="name@example.com"
    autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send" required autofocus
    {% if notice %}aria-describedby="notice"{% endif %}
    {% if notice and notice.name in ("invalid_address", "refused_address") %} aria-invalid="true"{% endif %}>
  {% if notice %}{% include "sign_in/notice.html" %}{% endif %}
  <button class="button">Send code</button>
</form>
<p class="hint">No password, and we do not keep your address.</p>
{% endblock %}
