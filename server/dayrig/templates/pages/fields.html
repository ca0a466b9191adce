{% macro render_field(name, label, value="", error=none, type="text", hint=none) %}
{% set attributes = dict(id=name, name=name, **kwargs) %}
{% set error_attributes = {"aria-invalid": "true", "aria-describedby": name ~ "-error"} if error else {} %}
<div class="field">
  <label for="{{ name }}">{{ label }}{% if hint %} <span class="secondary">{{ hint }}</span>{% endif %}</label>
  {% if type == "textarea" %}
  <textarea{{ attributes | xmlattr }}{{ error_attributes | xmlattr }}>{{ value }}</textarea>
  {% else %}
  <input type="{{ type }}" value="{{ value }}"{{ attributes | xmlattr }}{{ error_attributes | xmlattr }}>
  {% endif %}
  {% if error %}<p class="field-error" id="{{ name }}-error" role="alert">{{ error }}</p>{% endif %}
</div>
{% endmacro %}
