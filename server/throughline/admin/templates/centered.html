{% extends "base.html" %}
{% block body %}
<main class="centered column">
  <img src="/static/logo.svg" width="72" height="72" alt="Throughline">
  <h1>{{ self.title() }}</h1>
  {% include "notices.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
