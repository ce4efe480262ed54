<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0B1220">
    <meta name="format-detection" content="telephone=no, email=no">
    <title>{% block title required %}{% endblock %} · Polyvane</title>
    <style>
      {% include "base.css" %}
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
