{% extends "pages/base.html" %}

{% block title %}Your invitation{% endblock %}

{% block head %}<link rel="stylesheet" href="/static/invitation.css">{% endblock %}

{% block content %}
<section class="stack narrow">
  <h1>Join <bdi>{{ business.name }}</bdi></h1>
  <p><bdi>{{ invitation.inviter.name }}</bdi> invited you to the team as {{ role_phrase }}. Finish joining in the Dayrig app on your phone.</p>
  <a class="button primary" href="dayrig://join?code={{ code }}">Open in Dayrig</a>
  <div class="card invitation-card">
    <h2 class="section-label">Your invitation code</h2>
    <p class="invitation-code" translate="no">{{ code }}</p>
    <p class="secondary">If the button does nothing, install Dayrig on your phone, open it and enter this code.</p>
  </div>
  <p class="secondary">Sent to {{ invitation.email }}. It works once, until {{ format_date(to_local_date(invitation.expires_at, business.time_zone), business.country) }}.</p>
</section>
{% endblock %}
