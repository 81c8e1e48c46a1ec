{% extends "admin.html" %}
{% set section = "templates" %}
{% block title %}{{ "Edit template" if template_id else "New template" }}{% endblock %}
{% block content %}
<form method="post" class="card column narrow">
  {{ controls.csrf_field() }}
  {{ controls.text_field("name", "Name") }}
  <div class="field">
    <label for="items">Agenda items</label>
    <textarea {{ controls.field_attributes("items") }} rows="8">{{ form.get("items", "") }}</textarea>
    {{ controls.field_message("items", "One item per line, at most 50.") }}
  </div>
  <div class="row"><button class="button">Save</button><a class="button secondary" href="{{ base_path }}/templates">Cancel</a></div>
</form>
{% if template_id %}<div><a class="button danger" href="{{ base_path }}/templates/{{ template_id }}/delete">Delete…</a></div>{% endif %}
{% endblock %}
