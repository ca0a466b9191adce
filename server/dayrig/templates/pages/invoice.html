{% extends "pages/document.html" %}
{% set kind = "invoice" %}

{% block title %}Invoice {{ document.number }}{% endblock %}
