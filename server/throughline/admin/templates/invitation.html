{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}{{ messages.invitation_title.format(organization=invitation.organization.name) }}{% endblock %}
{% block content %}
{% if invitation.can_set_password %}
{{ controls.password_form() }}
{% if invitation.organization.allowed_sign_in | length > 1 %}
<a class="button link" href="{{ app_url }}">{{ messages.use_provider }}</a>
{% if admin_url %}<a class="button link" href="{{ admin_url }}">{{ messages.open_admin }}</a>{% endif %}
{% endif %}
{% else %}
{{ controls.app_links() }}
{% endif %}
{% endblock %}
