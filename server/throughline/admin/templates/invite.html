{% extends "admin.html" %}
{% set section = "people" %}
{% block title %}Invite a person{% endblock %}
{% block content %}
<form method="post" class="card column narrow">
  {{ controls.csrf_field() }}
  {{ controls.text_field("name", "Name") }}
  {{ controls.text_field("email", "Email", "email", "They get a link that works once, for 7 days.") }}
  {{ controls.position_fields("Leave it empty for someone at the top.") }}
  <div class="row"><button class="button">Send invitation</button><a class="button secondary" href="{{ base_path }}/people">Cancel</a></div>
</form>
{% endblock %}
