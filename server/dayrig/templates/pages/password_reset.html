{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_field %}

{% block title %}Choose a new password{% endblock %}

{% block content %}
<form class="stack narrow" method="post">
  <div>
    <h1>Choose a new password</h1>
    <p class="secondary">For {{ email }}</p>
  </div>
  <input hidden autocomplete="username" value="{{ email }}">
  {{ render_field("password", "New password", error="Use 8 to 200 characters." if has_error, type="password", hint="at least 8 characters", autocomplete="new-password", minlength=8, required="") }}
  <button class="button primary">Save password</button>
</form>
{% endblock %}
