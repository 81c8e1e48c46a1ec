{% extends "admin.html" %}
{% set section = "settings" %}
{% block title %}Settings{% endblock %}
{% block content %}
<form method="post" class="card column narrow">
  {{ controls.csrf_field() }}
  {{ controls.text_field("name", "Organization name") }}
  {{ controls.select_field("timezone", "Timezone", timezones, "Decides when a task becomes overdue and when Pulses go out.") }}
  {{ controls.select_field("notesLanguage", "Notes language", languages, "The language of meeting notes, Pulse summaries and invitations to new people.") }}
  <fieldset class="field">
    <legend>Allowed sign-in methods</legend>
    {% for method, name in methods.items() %}
    <label class="choice"><input type="checkbox" name="allowedSignIn" value="{{ method }}" {% if method in form.allowedSignIn %}checked{% endif %}>{{ name | capitalize }}</label>
    {% endfor %}
    {{ controls.field_message("allowedSignIn", "People who use a method that you turn off are asked to sign in again.") }}
  </fieldset>
  <div><button class="button">Save</button></div>
</form>
{% endblock %}
