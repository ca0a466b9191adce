{% extends "pages/base.html" %}

{% block title %}Password changed{% endblock %}

{% block content %}
<section class="message">
  <svg class="message-icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5"/></svg>
  <h1>Password changed</h1>
  <p class="secondary">You are signed out everywhere. Sign in again with your new password.</p>
  <a class="button primary" href="dayrig://sign-in">Open Dayrig</a>
</section>
{% endblock %}
