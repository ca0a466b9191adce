{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_field %}

{% block title %}Reports{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/reports.css">
<link rel="stylesheet" href="/static/report-figures.css">
<script type="module" src="/static/reports.js"></script>
{% endblock %}

{% block header %}
<header class="brand reports-header">
  <div class="column brand-row">
    <img src="/static/mark.svg" alt="" width="32" height="32">
    <div class="brand-text">
      <h1 class="brand-name">Reports</h1>
      <p><bdi>{{ member.business.name }}</bdi></p>
    </div>
    <form method="post" action="/reports/sign-out"><button class="button plain">Sign out</button></form>
  </div>
</header>
{% endblock %}

{% block content %}
<section class="card" aria-label="Date range">
  <nav class="tabs presets" aria-label="Preset ranges">
    {% for preset in presets %}
    <a href="/reports?preset={{ preset }}"{% if preset == query.preset and not query.from_date %} aria-current="true"{% endif %}>{{ preset | replace("_", " ") | capitalize }}</a>
    {% endfor %}
  </nav>
  <form class="range-form" action="/reports">
    {{ render_field("fromDate", "From", invalid_parameters.get("fromDate", summary.from_date), type="date", min="1970-01-01", max="2200-01-01", required="") }}
    {{ render_field("toDate", "To", invalid_parameters.get("toDate", summary.to_date), type="date", min="1970-01-01", max="2200-01-01", required="") }}
    <button class="button">Show range</button>
    <a class="button gold" href="/reports/summary.csv?{{ build_query_string() }}">Export CSV</a>
    {% if invalid_parameters %}
    <p class="field-error" role="alert">Choose an end date on or after the start date. The figures below are for the last 5 weeks.</p>
    {% endif %}
  </form>
</section>
<p class="notice warning" id="connection-notice" role="status" hidden>Can't reach Dayrig, so these figures may be out of date. Trying again…</p>
<div class="figures" id="figures" data-url="/reports/figures?{{ build_query_string(cursor=query.cursor) }}">{% include "pages/reports/figures.html" %}</div>
<p class="secondary">Figures update by themselves. Days are counted in the {{ member.business.time_zone | replace("_", " ") }} time zone.</p>
{% endblock %}
