{% extends "base.html" %}
{% block style %}{% include "legal/style.css" %}{% endblock %}
{% block body %}
<header>
  {% include "logo.svg" %}
  <span aria-hidden="true">Polyvane</span>
</header>
<main>
  <h1>{{ self.title() }}</h1>
  {% block content required %}{% endblock %}
  <section>
    <h2>Contact</h2>
    <p>Write to <a href="mailto:{{ contact_address }}">{{ contact_address }}</a>.</p>
  </section>
</main>
<footer class="links">
  <a class="link" href="terms">Terms of Use</a>
  <a class="link" href="privacy">Privacy Policy</a>
  <a class="link" href="account-deletion">Delete account</a>
</footer>
{% endblock %}
