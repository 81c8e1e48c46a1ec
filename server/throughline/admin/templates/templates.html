{% extends "admin.html" %}
{% set section = "templates" %}
{% block title %}Agenda templates{% endblock %}
{% block actions %}<a class="button" href="{{ base_path }}/templates/new">New template</a>{% endblock %}
{% block content %}
<div class="grid">
  {% for template in templates %}
  <div class="card column">
    <h2><a href="{{ base_path }}/templates/{{ template.id }}">{{ template.name }}</a></h2>
    <ul>{% for item in template.items %}<li>{{ item }}</li>{% endfor %}</ul>
  </div>
  {% else %}
  <p class="card">There are no templates yet. A template adds its items to a 1:1’s agenda with one tap.</p>
  {% endfor %}
</div>
{% endblock %}
