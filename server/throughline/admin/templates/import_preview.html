{% extends "admin.html" %}
{% set section = "import" %}
{% macro describe_manager(entry) %}{{ changed_roster[entry.manager_id].name if entry.manager_id else "–" }}{% endmacro %}
{% macro describe_admin_flag(entry) %}{{ "Yes" if entry.is_admin else "No" }}{% endmacro %}
{% macro describe_name(entry) %}{{ entry.name }}{% endmacro %}
{% macro show_change(describe, entry) %}
{% set stored = plan.roster.get(entry.id) %}
{% if stored and describe(stored) != describe(entry) %}<del>{{ describe(stored) }}</del> → {% endif %}{{ describe(entry) }}
{% endmacro %}
{% macro show_remainder(rows) %}
{% if rows | length > max_rows %}<p class="muted">The first {{ max_rows }} of {{ rows | length }} are shown.</p>{% endif %}
{% endmacro %}

{% block title %}Import preview{% endblock %}
{% block content %}
{% if plan.errors %}
<p class="notice danger" role="alert">Nothing is saved. Correct these rows, and upload the file again.</p>
<div class="card table">
  <table>
    <tr><th>Line</th><th>Value</th><th>Problem</th></tr>
    {% for error in plan.errors[:max_rows] %}
    <tr><td>{{ error.line_number or "–" }}</td><td>{{ error.value | truncate(80) or "(empty)" }}</td><td>{{ describe_code(error.code) }}</td></tr>
    {% endfor %}
  </table>
</div>
{{ show_remainder(plan.errors) }}
<div><a class="button" href="{{ base_path }}/import">Upload again</a></div>
{% else %}
{% if is_outdated %}<p class="notice warning" role="alert">The organization changed after your preview, so nothing was saved. Check the changes again.</p>{% endif %}
<div class="tiles">
  <div class="card"><p class="numeral">{{ new_count }}</p><p class="muted">To invite</p></div>
  <div class="card"><p class="numeral">{{ changes | length - new_count }}</p><p class="muted">To update</p></div>
  <div class="card"><p class="numeral">{{ plan.entries | length - changes | length }}</p><p class="muted">Unchanged</p></div>
</div>
{% if changes %}
<form method="post" enctype="multipart/form-data" class="row">
  {{ controls.csrf_field() }}
  <input type="hidden" name="data" value="{{ data }}">
  <input type="hidden" name="digest" value="{{ plan.compute_digest() }}">
  <button class="button">{{ "Save and send invitations" if new_count else "Save changes" }}</button><a class="button secondary" href="{{ base_path }}/import">Cancel</a>
</form>
<div class="card table people">
  <table>
    <tr><th>Name</th><th>Manager</th><th>Admin</th><th>Change</th></tr>
    {% for entry in changes[:max_rows] %}
    <tr>
      <td>{{ show_change(describe_name, entry) }}<p class="muted">{{ entry.email }}</p></td>
      <td data-label="Manager">{{ show_change(describe_manager, entry) }}</td>
      <td data-label="Admin">{{ show_change(describe_admin_flag, entry) }}</td>
      <td>{% if entry.id in plan.roster %}<span class="badge warning">Update</span>{% else %}<span class="badge success">Invite</span>{% endif %}</td>
    </tr>
    {% endfor %}
  </table>
</div>
{{ show_remainder(changes) }}
{% else %}
<p class="card">Everyone in the file is already up to date. <a href="{{ base_path }}/people">Back to People</a></p>
{% endif %}
{% endif %}
{% endblock %}
