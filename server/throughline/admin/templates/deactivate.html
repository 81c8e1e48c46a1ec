{% extends "admin.html" %}
{% set section = "people" %}
{% block title %}Deactivate {{ person.display_name }}{% endblock %}
{% block content %}
<form method="post" action="{{ base_path }}/people/{{ person.id }}/deactivate" class="card column narrow">
  {{ controls.csrf_field() }}
  <ul>
    <li>They lose access at once, and the app erases this organization’s data.</li>
    <li>Their 1:1s and Pulse schedules stop, and their unfinished cascade tasks are cancelled.</li>
    <li>Their reports, open tasks and public goals go to the successor. Private items stay private.</li>
  </ul>
  {{ controls.text_field("successorEmail", "Successor’s email", "email", "Leave it empty for their manager, " ~ person.manager_name ~ "." if person.manager_name else "Needed if they have reports, open tasks or public goals.") }}
  <div class="row"><button class="button danger">Deactivate</button><a class="button secondary" href="{{ base_path }}/people/{{ person.id }}">Cancel</a></div>
</form>
{% endblock %}
