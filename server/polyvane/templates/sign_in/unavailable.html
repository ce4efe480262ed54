{% extends "sign_in/layout.html" %}
{% block title %}Sign-in is unavailable{% endblock %}
{% block content %}
<p class="subtitle">The problem is on our side. Wait a moment, then reload this page to try again.</p>
{% endblock %}
