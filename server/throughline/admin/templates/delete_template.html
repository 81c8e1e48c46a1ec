{% extends "admin.html" %}
{% set section = "templates" %}
{% block title %}Delete “{{ name }}”?{% endblock %}
{% block content %}
{{ controls.confirmation_form("This can’t be undone. Agendas that already use the template keep their items.", "Delete template", base_path ~ "/templates/" ~ template_id) }}
{% endblock %}
