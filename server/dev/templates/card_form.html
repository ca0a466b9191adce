<!doctype html>
<html lang="en" class="{{ color_scheme }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Card details</title>
  <link rel="icon" href="/static/mark.svg">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/forms.css">
  <style>
    :root { --brand: {{ button_color }}; --on-brand: {{ button_text_color }}; }
    {% include "card_form.css" %}
  </style>
</head>
<body>
  <form class="stack" novalidate>
    <div class="field">
      <label for="number">Card number</label>
      <input id="number" inputmode="numeric" autocomplete="off" placeholder="1234 1234 1234 1234" aria-describedby="number-error">
      <p class="field-error" id="number-error" role="alert" hidden>Use one of the test cards below.</p>
    </div>
    <div class="card-fields">
      <div class="field">
        <label for="expiry">Expiry</label>
        <input id="expiry" inputmode="numeric" autocomplete="off" placeholder="MM / YY" aria-describedby="expiry-error">
        <p class="field-error" id="expiry-error" role="alert" hidden>Enter a future date.</p>
      </div>
      <div class="field">
        <label for="cvc">Security code</label>
        <input id="cvc" inputmode="numeric" autocomplete="off" placeholder="123" aria-describedby="cvc-error">
        <p class="field-error" id="cvc-error" role="alert" hidden>Enter 3 or 4 digits.</p>
      </div>
    </div>
    <button class="button primary">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4"/></svg>
      {{ button_label }}
    </button>
    <div class="test-cards" role="group" aria-labelledby="test-cards-label">
      <p class="section-label" id="test-cards-label">Test cards</p>
      <div class="button-row">
        {% for card in cards %}
        <button type="button" data-number="{{ card.number }}" data-source="{{ card.source }}">{{ card.label }}</button>
        {% endfor %}
      </div>
    </div>
  </form>
  <script type="module">{% include "card_form.js" %}</script>
</body>
</html>
