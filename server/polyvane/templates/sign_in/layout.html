{% extends "base.html" %}
{% block style %}{% include "sign_in/style.css" %}{% endblock %}
{% block body %}
<main>
  {% include "logo.svg" %}
  <h1>{{ self.title() }}</h1>
  {% block content required %}{% endblock %}
</main>
{# URLs are relative, so the pages also work behind a path prefix. #}
{% block footer %}
<footer class="links">
  <a class="link" href="../terms">Terms of Use</a>
  <a class="link" href="../privacy">Privacy Policy</a>
</footer>
{% endblock %}
{% endblock %}
