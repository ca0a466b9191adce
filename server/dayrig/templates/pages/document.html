{% extends "pages/base.html" %}
{% from "branding.html" import render_brand_header, render_business_footer %}

{% block head %}
<link rel="stylesheet" href="/static/document.css">
<script type="module" src="/static/document.js"></script>
{% endblock %}

{% block header %}{{ render_brand_header(business, logo_url, is_printable=true) }}{% endblock %}

{% block content %}
{% import "documents/document.html" as parts with context %}
{% block notice %}{% endblock %}
{{ parts.render_summary() }}
{{ parts.render_items() }}
{{ parts.render_closing() }}
{% block actions %}{% endblock %}
{{ parts.render_parties() }}
<a class="button" href="/book/{{ business.booking_slug }}">Request more work</a>
{{ render_business_footer(business) }}
{% endblock %}
