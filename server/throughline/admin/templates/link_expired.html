{% extends "centered.html" %}
{% block title %}{{ messages.expired_title }}{% endblock %}
{% block content %}
<p>{{ message }}</p>
<a class="button" href="throughline://sign-in">{{ messages.open_app }}</a>
{% endblock %}
