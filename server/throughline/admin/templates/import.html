{% extends "admin.html" %}
{% set section = "import" %}
{% block title %}Import people{% endblock %}
{% block actions %}<a class="button secondary" href="{{ base_path }}/import/template.csv">Download the template</a>{% endblock %}
{% block content %}
<form method="post" enctype="multipart/form-data" class="card column narrow">
  {{ controls.csrf_field() }}
  <ul>
    <li>The columns are Name, Email, Manager email and Role, in any order.</li>
    <li>New people are invited, and existing people are updated.</li>
    <li>People who aren’t in the file stay as they are.</li>
    <li>You see every change before anything is saved.</li>
  </ul>
  <div class="field">
    <label for="file">CSV file</label>
    <input {{ controls.field_attributes("file") }} type="file" accept=".csv,.tsv,.txt" required>
    {{ controls.field_message("file", "Up to 50,000 rows and 10 MB.") }}
  </div>
  <div><button class="button">Preview changes</button></div>
</form>
{% endblock %}
