{% extends "pages/document.html" %}
{% set kind = "receipt" %}

{% block title %}Receipt for invoice {{ document.number }}{% endblock %}

{% block notice %}
{% if not payment.refunded_at %}
<p class="notice success" role="status">Thank you. <bdi>{{ business.name }}</bdi> has received your payment.</p>
{% endif %}
{% endblock %}
