{% from "branding.html" import render_brand_header, render_brand_properties, render_business_footer %}
{% import "documents/document.html" as parts with context %}
<!doctype html>
<html lang="en" class="printable">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
  <style>{{ stylesheet | safe }} {{ render_brand_properties(business) }}</style>
</head>
<body>
  {{ render_brand_header(business, logo_url) }}
  <main class="column">
    {{ parts.render_summary() }}
    {{ parts.render_parties() }}
    {{ parts.render_items() }}
    {{ parts.render_closing() }}
    {{ render_business_footer(business) }}
  </main>
</body>
</html>
