{% extends "pages/document.html" %}
{% set kind = "invoice" %}

{% block title %}Invoice {{ document.number }}{% endblock %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/pay.css">
{% endblock %}

{% block actions %}
{% if panel.due_minor or panel.is_confirming or refusal %}
{% set pay_title = "Pay by card" if panel.card_form_url else "How to pay" %}
{% include "documents/pay_panel.html" %}
{% endif %}
{% endblock %}
