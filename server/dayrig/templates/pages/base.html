{% from "branding.html" import render_brand_header, render_brand_properties %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <title>{% block title %}{% endblock %} · {{ business.name if business else "Dayrig" }}</title>
  <link rel="icon" href="{{ logo_url or '/static/mark.svg' }}">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/forms.css">
  <style nonce="{{ nonce }}">{{ render_brand_properties(business) }}</style>
  {% block head %}{% endblock %}
</head>
<body>
  {% block header %}{{ render_brand_header(business, logo_url) }}{% endblock %}
  <main class="column">
    {% block content %}{% endblock %}
  </main>
</body>
</html>
