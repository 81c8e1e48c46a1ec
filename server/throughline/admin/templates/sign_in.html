{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}Admin sign-in{% endblock %}
{% block content %}
{% for provider in providers %}
<a class="button secondary" href="/admin/sign-in/{{ provider }}?{{ {'invitation': invitation} | urlencode }}">Continue with {{ provider | title }}</a>
{% endfor %}
<form method="post" action="/admin/sign-in" class="card column">
  {{ controls.csrf_field() }}
  {{ controls.text_field("email", "Email", "email", autocomplete="username") }}
  {{ controls.text_field("password", "Password", "password", autocomplete="current-password") }}
  <button class="button">Sign in</button>
  <a class="button link" href="/admin/forgot-password">Forgot password?</a>
</form>
{% endblock %}
