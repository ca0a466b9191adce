{% extends "pages/base.html" %}
{% from "branding.html" import render_business_footer %}
{% from "pages/fields.html" import render_field %}
{% set introduction = "Tell us what you need, and we'll be in touch to set a time." %}

{% block title %}Request a visit{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/booking.css">
<meta name="description" content="{{ introduction }}">
<meta name="theme-color" content="{{ business.brand_color }}">
<meta name="twitter:card" content="summary">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ business.name }}">
<meta property="og:title" content="Book {{ business.name }}">
<meta property="og:description" content="{{ introduction }}">
<meta property="og:url" content="{{ page_url }}">
{% if image_url %}<meta property="og:image" content="{{ image_url }}">{% endif %}
{% endblock %}

{% block content %}
<div class="booking-heading">
  <h1>Request a visit</h1>
  <p>{{ introduction }}</p>
</div>
{% if "rate_limit" in errors %}
<p class="notice warning" role="alert">
  This request wasn't sent, because the limit is {{ hourly_limit }} an hour. Please try again later
  {%- if business.phone %} or call <a href="tel:{{ business.phone }}">{{ format_phone(business.phone, business.country) }}</a>{% endif %}.
</p>
{% elif errors %}
<p class="notice danger" role="alert">Your request hasn't been sent yet. Check the {{ "field" if errors | length == 1 else "fields" }} marked below.</p>
{% endif %}
<form class="card stack booking-form" method="post" action="/book/{{ business.booking_slug }}">
  {{ render_field("serviceText", "What do you need?", form.service_text, "Describe the work in up to 4,000 characters." if "service_text" in errors, type="textarea", rows=3, maxlength=4000, dir="auto", required="") }}
  <div class="field-pair">
    {{ render_field("address", "Address", form.address, "Enter the address where the work is needed." if "address" in errors, autocomplete="street-address", maxlength=500, dir="auto", required="") }}
    {{ render_field("preferredDate", "Preferred date", form.preferred_date, "Choose today or a later date." if "preferred_date" in errors, type="date", hint="optional", min=business.today) }}
  </div>
  {{ render_field("name", "Your name", form.name, "Enter your name." if "name" in errors, autocomplete="name", maxlength=200, dir="auto", required="") }}
  <div class="field-pair">
    {{ render_field("phone", "Phone", form.phone, "Enter a full number with its area code." if "phone" in errors, type="tel", autocomplete="tel", maxlength=50, required="") }}
    {{ render_field("email", "E-mail", form.email, "Enter an address like name@example.com." if "email" in errors, type="email", hint="optional", autocomplete="email", maxlength=254) }}
  </div>
  <div class="booking-website">
    {{ render_field("website", "Leave this empty", autocomplete="off", tabindex=-1) }}
  </div>
  <button class="button primary">Send request</button>
  <p class="secondary">There is nothing to pay now. Your details go to <bdi>{{ business.name }}</bdi> to arrange this work.</p>
</form>
{{ render_business_footer(business) }}
{% endblock %}
