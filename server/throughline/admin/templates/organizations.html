{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}Your organizations{% endblock %}
{% block content %}
{% for membership in memberships %}
<a class="card" href="/admin/{{ membership.org_id }}/people">{{ membership.org_name }}</a>
{% else %}
<p>These pages are for admins, and you aren’t an admin of any organization. Everything else is in the Throughline app.</p>
{% endfor %}
{{ controls.post_button("/admin/sign-out", "Sign out", "secondary") }}
{% endblock %}
