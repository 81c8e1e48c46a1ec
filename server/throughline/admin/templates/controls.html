{% macro csrf_field() %}<input type="hidden" name="csrfToken" value="{{ csrf_token }}">{% endmacro %}

{% macro post_button(action, label, style) %}
<form method="post" action="{{ action }}">{{ csrf_field() }}<button class="button {{ style }}">{{ label }}</button></form>
{% endmacro %}

{% macro confirmation_form(message, label, cancel_url) %}
<form method="post" class="card column narrow">
  {{ csrf_field() }}
  <p>{{ message }}</p>
  <div class="row"><button class="button danger">{{ label }}</button><a class="button secondary" href="{{ cancel_url }}">Cancel</a></div>
</form>
{% endmacro %}

{% macro field_message(name, hint=None) %}
{% if name in errors %}<p class="danger" role="alert" id="{{ name }}-message">{{ errors[name] }}</p>
{% elif hint %}<p class="muted" id="{{ name }}-message">{{ hint }}</p>{% endif %}
{% endmacro %}

{% macro field_attributes(name) %}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-message" {% if name in errors %}aria-invalid="true"{% endif %}
{% endmacro %}

{% macro text_field(name, label, type="text", hint=None, autocomplete="off") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input {{ field_attributes(name) }} type="{{ type }}" autocomplete="{{ autocomplete }}" value="{{ form.get(name, '') if type != 'password' else '' }}">
  {{ field_message(name, hint) }}
</div>
{% endmacro %}

{% macro select_field(name, label, options, hint) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select {{ field_attributes(name) }}>
    {% for value, text in options.items() %}<option value="{{ value }}" {% if value == form.get(name) %}selected{% endif %}>{{ text }}</option>{% endfor %}
  </select>
  {{ field_message(name, hint) }}
</div>
{% endmacro %}

{% macro position_fields(manager_hint) %}
{{ text_field("managerEmail", "Manager’s email", "email", manager_hint) }}
<div class="field">
  <label class="choice"><input type="checkbox" name="isAdmin" value="true" {% if form.get("isAdmin") %}checked{% endif %}>Admin</label>
  <p class="muted">Admins manage people and settings. They can’t read other people’s private items. Anyone with direct reports is a manager.</p>
</div>
{% endmacro %}

{% macro status_badge(person) %}
{% if not person.active %}<span class="badge neutral">Deactivated</span>
{% elif not person.invitation_expires_at %}<span class="badge success">Active</span>
{% elif person.invitation_expires_at > now %}<span class="badge">Invited</span>
{% else %}<span class="badge warning">Invitation expired</span>{% endif %}
{% endmacro %}

{% macro password_form() %}
<p>{{ messages.choose_password.format(email=email) }}</p>
<form method="post" class="card column">
  {{ csrf_field() }}
  <input type="email" value="{{ email }}" autocomplete="username" hidden>
  <div class="field">
    <label for="password">{{ messages.password_label }}</label>
    <input {{ field_attributes("password") }} type="password" autocomplete="new-password" minlength="{{ min_length }}" maxlength="1000" required>
    <p id="password-message" class="{{ 'danger' if is_invalid else 'muted' }}">{{ messages.password_hint.format(length=min_length) }}</p>
  </div>
  <button class="button">{{ messages.save_password }}</button>
</form>
{% endmacro %}

{% macro app_links() %}
<p>{{ messages.sign_in_in_app.format(email=email) }}</p>
<a class="button" href="{{ app_url }}">{{ messages.open_app }}</a>
{% if admin_url %}<a class="button secondary" href="{{ admin_url }}">{{ messages.open_admin }}</a>{% endif %}
{% endmacro %}
