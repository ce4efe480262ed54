{% extends "sign_in/layout.html" %}
{% block title %}This page has expired{% endblock %}
{% block content %}
<p class="subtitle">Close it, then tap “Continue with email” in the Polyvane app to start again.</p>
{% endblock %}
