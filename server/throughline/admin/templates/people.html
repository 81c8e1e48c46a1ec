{% extends "admin.html" %}
{% set section = "people" %}
{% block title %}People{% endblock %}
{% block actions %}<a class="button" href="{{ base_path }}/people/invite">Invite a person</a>{% endblock %}
{% block content %}
<form class="row" role="search">
  <input class="fill" type="search" name="search" value="{{ search }}" maxlength="200" aria-label="Search by name or email" placeholder="Name or email">
  <button class="button secondary">Search</button>
</form>
{% if people.items %}
<div class="card table people">
  <table>
    <tr><th>Name</th><th>Manager</th><th>Role</th><th>Status</th></tr>
    {% for person in people.items %}
    <tr>
      <td><a href="{{ base_path }}/people/{{ person.id }}">{{ person.display_name }}</a><p class="muted">{{ person.email }}</p></td>
      <td data-label="Manager">{{ person.manager_name or "–" }}</td>
      <td data-label="Role">{{ person.role | title }}</td>
      <td>{{ controls.status_badge(person) }}</td>
    </tr>
    {% endfor %}
  </table>
</div>
{% else %}
<p class="card">Nobody matches “{{ search }}”. Check the spelling, or invite them.</p>
{% endif %}
<div class="row">
  {% if not is_first_page %}<a class="button secondary" href="?{{ {'search': search} | urlencode }}">First page</a>{% endif %}
  {% if people.next_cursor %}<a class="button secondary" href="?{{ {'search': search, 'cursor': people.next_cursor} | urlencode }}">Next page</a>{% endif %}
</div>
{% endblock %}
