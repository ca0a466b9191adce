{% extends "pages/document.html" %}
{% set kind = "receipt" %}

{% block title %}Receipt for invoice {{ document.number }}{% endblock %}
