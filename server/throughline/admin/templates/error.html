{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}That didn’t work{% endblock %}
{% block content %}
{% for field, text in errors.items() if field != "form" %}<p class="notice danger" role="alert">{{ text }}</p>{% endfor %}
{% if is_admin_page %}
<a class="button" href="/admin">Back to the admin pages</a>
<a class="button secondary" href="/admin/sign-in">Sign in another way</a>
{% endif %}
{% endblock %}
