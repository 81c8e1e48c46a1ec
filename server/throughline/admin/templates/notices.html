{% if notice %}<p class="notice success" role="status">{{ notice }}</p>{% endif %}
{% if "form" in errors %}<p class="notice danger" role="alert">{{ errors.form }}</p>{% endif %}
