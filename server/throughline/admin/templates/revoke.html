{% extends "admin.html" %}
{% set section = "people" %}
{% block title %}Revoke the invitation to {{ person.display_name }}?{% endblock %}
{% block content %}
{{ controls.confirmation_form("The link stops working, and they are deactivated. Their reports, open tasks and public goals go to their manager. You can invite them again later.", "Revoke invitation", base_path ~ "/people/" ~ person.id) }}
{% endblock %}
