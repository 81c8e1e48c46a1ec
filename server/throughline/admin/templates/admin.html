{% extends "base.html" %}
{% import "controls.html" as controls with context %}
{% block body %}
<header>
  <div class="row">
    <a class="brand row" href="/admin"><img src="/static/logo.svg" width="28" height="28" alt=""><span>{{ organization.name }}</span></a>
    <nav>
      {% for path, label in [("people", "People"), ("import", "Import"), ("templates", "Agenda templates"), ("settings", "Settings")] %}
      <a href="{{ base_path }}/{{ path }}" {% if path == section %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    {{ controls.post_button("/admin/sign-out", "Sign out", "link") }}
  </div>
</header>
<main class="column">
  <div class="row heading"><h1>{{ self.title() }}</h1>{% block actions %}{% endblock %}</div>
  {% include "notices.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
