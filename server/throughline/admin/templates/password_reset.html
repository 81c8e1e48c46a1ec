{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}{{ messages.reset_title }}{% endblock %}
{% block content %}{{ controls.password_form() }}{% endblock %}
