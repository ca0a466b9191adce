{% extends "pages/base.html" %}

{% block title %}Request sent{% endblock %}

{% block content %}
<section class="message">
  <svg class="message-icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>
  <h1>Request sent</h1>
  <p class="secondary">Thank you. <bdi>{{ business.name }}</bdi> will be in touch to confirm a time.</p>
  {% if business.phone %}
  <a class="button primary" href="tel:{{ business.phone }}">Urgent? Call {{ format_phone(business.phone, business.country) }}</a>
  {% endif %}
  <a class="button plain" href="/book/{{ business.booking_slug }}">Send another request</a>
</section>
{% endblock %}
