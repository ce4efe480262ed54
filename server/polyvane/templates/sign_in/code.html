{% extends "sign_in/layout.html" %}
{% set needs_new_code = notice and notice.name in ("expired_code", "too_many_tries") %}
{% block title %}{{ "Get a new code" if needs_new_code else "Check your email" }}{% endblock %}
{# This page answers a POST, so a browser could not return to it from a footer link. #}
{% block footer %}{% endblock %}
{% block content %}
<p class="subtitle">
  {{ "You are signing in as" if needs_new_code else "We sent a %d-digit code to" % code_length }}
  <strong>{{ email }}</strong>
</p>
{% if needs_new_code %}
<div class="fields">
  {% include "sign_in/notice.html" %}
  <button class="button" form="resend">Send a new code</button>
</div>
{% else %}
<form class="fields" method="post" action="verify?request={{ request_token }}" novalidate>
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">Sign-in code</label>
  <input id="code" class="code" name="code" type="text" inputmode="numeric" placeholder="{{ '·' * code_length }}"
    autocomplete="one-time-code" enterkeyhint="go" required autofocus
    {% if notice %}aria-describedby="notice"{% endif %}
    {% if notice and notice.name in ("incomplete_code", "wrong_code") %} aria-invalid="true"{% endif %}>
  {% if notice %}{% include "sign_in/notice.html" %}{% endif %}
  <button class="button">Sign in</button>
</form>
{% endif %}
<form id="resend" class="links" method="post" action="sign-in?request={{ request_token }}">
  <input type="hidden" name="email" value="{{ email }}">
  <input type="hidden" name="resend" value="true">
  {% if not needs_new_code %}<button class="link">Resend code</button>{% endif %}
  <a class="link" href="sign-in?request={{ request_token }}">Change address</a>
</form>
{% if not needs_new_code %}
<p class="hint">A code lasts {{ lifetime_minutes }} minutes. If yours doesn’t arrive, check your spam folder.</p>
{% endif %}
{% endblock %}
