{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}Forgot password{% endblock %}
{% block content %}
<p>We’ll email you a link to choose a new one.</p>
<form method="post" class="card column">
  {{ controls.csrf_field() }}
  {{ controls.text_field("email", "Email", "email", autocomplete="username") }}
  <button class="button">Send me a link</button>
  <a class="button link" href="/admin/sign-in">Back to sign-in</a>
</form>
{% endblock %}
