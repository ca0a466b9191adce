<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ business.name }}: data from Dayrig</title>
<style>body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; color: #1f2937; font: 1rem/1.5 system-ui, sans-serif } dt { margin-top: 1rem; font-weight: 600 } dd { margin: 0 }</style>
<h1>{{ business.name }}</h1>
<p>Your data from Dayrig, as of {{ format_date(business.today, business.country) }}. Passwords and private links are left out.</p>
<dl>
  <dt>customers.csv, catalog.csv, invoices.csv, payments.csv</dt>
  <dd>For a spreadsheet, your accountant or another app. Text that a spreadsheet would take for a formula starts with an apostrophe.</dd>
  <dt>data</dt>
  <dd>Every record, with one file for each kind. Records refer to each other by id. Times are in UTC. Columns that end in _minor count the currency's smallest unit, such as cents.</dd>
  <dt>files</dt>
  <dd>Your logo and job photos. Columns that end in _key name them.</dd>
  <dt>signatures</dt>
  <dd>A picture of each signature, named by its id in data/signatures.csv.</dd>
  {% if missing %}
  <dt>Files that could not be found</dt>
  {% for path in missing %}<dd>{{ path }}</dd>{% endfor %}
  {% endif %}
</dl>
</html>
