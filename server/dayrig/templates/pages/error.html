{% extends "pages/base.html" %}
{% if error_status >= 500 %}
  {% set heading, advice = "Something went wrong", "The fault is ours. Please try again in a minute." %}
{% elif error_status == 429 %}
  {% set heading, advice = "Too many tries", "Please wait a while, then try again." %}
{% elif error_status == 413 %}
  {% set heading, advice = "That is too much to send", "The limit is 1 MiB. Go back and shorten what you entered." %}
{% else %}
  {% set heading, advice = "This link isn't available", "It may be incomplete, used or out of date. Ask for a new one." %}
{% endif %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<section class="message">
  <svg class="message-icon neutral" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5m0 3.5v.01"/></svg>
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ advice }}</p>
</section>
{% endblock %}
