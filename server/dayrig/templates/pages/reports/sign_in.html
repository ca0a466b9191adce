{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_field %}
{% set error_messages = {
  "invalid_credentials": "That e-mail and password don't match.",
  "rate_limited": "Too many tries. Wait 15 minutes, then try again.",
  "business_deleted": "This business has been deleted.",
  "business_required": "Set up or join a business in the Dayrig app first.",
} %}

{% block title %}Sign in to Reports{% endblock %}

{% block head %}<link rel="stylesheet" href="/static/reports.css">{% endblock %}

{% block content %}
<form class="card stack narrow sign-in" method="post" action="/reports/sign-in">
  <div>
    <h1>Sign in to Reports</h1>
    <p class="secondary">Use the same e-mail and password as in the app.</p>
  </div>
  {% if error_code %}
  <p class="notice danger" role="alert">{{ error_messages.get(error_code, "Only admins can see reports.") }}</p>
  {% endif %}
  {{ render_field("email", "E-mail", email, type="email", autocomplete="username", required="") }}
  {{ render_field("password", "Password", type="password", autocomplete="current-password", required="") }}
  <button class="button gold">Sign in</button>
  <p class="secondary">Forgot your password? Reset it from the app's sign-in screen.</p>
</form>
{% endblock %}
