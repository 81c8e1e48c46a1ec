{% extends "admin.html" %}
{% set section = "people" %}
{% block title %}{{ person.display_name }}{% endblock %}
{% block content %}
{% set person_path = base_path ~ "/people/" ~ person.id %}
<p class="row">{{ person.email }} {{ controls.status_badge(person) }}</p>
{% if person.active %}
<form method="post" action="{{ person_path }}" class="card column narrow">
  {{ controls.csrf_field() }}
  {{ controls.text_field("name", "Name") }}
  {{ controls.position_fields("A new manager ends the 1:1s and Pulses with the previous one, and sees none of their private history.") }}
  <div class="row"><button class="button">Save</button><a class="button secondary" href="{{ base_path }}/people">Cancel</a></div>
</form>
<div class="row">
  {% if person.invitation_expires_at %}
  {{ controls.post_button(person_path ~ "/resend", "Resend invitation", "secondary") }}
  <a class="button danger" href="{{ person_path }}/revoke">Revoke invitation…</a>
  {% else %}
  <a class="button danger" href="{{ person_path }}/deactivate">Deactivate…</a>
  {% endif %}
</div>
{% else %}
<div><a class="button" href="{{ base_path }}/people/invite?{{ {'name': person.display_name, 'email': person.email} | urlencode }}">Invite again</a></div>
{% endif %}
{% endblock %}
