{% extends "centered.html" %}
{% import "controls.html" as controls with context %}
{% block title %}{{ messages.saved_title }}{% endblock %}
{% block content %}{{ controls.app_links() }}{% endblock %}
