<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Throughline</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/pages.css">
</head>
<body>{% block body %}{% endblock %}</body>
</html>
