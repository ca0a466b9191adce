{# The payment section of a public page. It needs `business`, `document`, `panel`, `refusal` and `pay_title`. #}
{% set has_other_ways = business.payment_instructions or business.payment_link %}
<section id="pay" class="pay stack" aria-label="Payment">
  {% if refusal == "changed" %}
  <p class="notice warning" role="alert">The figures changed while you had this page open. Your card was not charged. Check them, then pay.</p>
  {% elif refusal and not panel.due_minor %}
  <p class="notice neutral" role="status">There is nothing left to pay, so no new charge was made.</p>
  {% endif %}

  {% if panel.is_confirming %}
  <div id="card-confirming" class="card pay-status" role="status">
    <span class="spinner" aria-hidden="true"></span>
    <h2>{{ "Confirming your payment" if panel.own_attempt and panel.own_attempt.status == "pending" else "A card payment is being confirmed" }}</h2>
    <p class="secondary">This page updates by itself, and it is safe to close it. Please don't pay again.</p>
    <noscript><a href="?">Check again</a></noscript>
  </div>
  {% elif panel.due_minor %}
  <h2>{{ pay_title }}</h2>
  {% if panel.card_form_url and panel.has_reached_decline_limit %}
  <p class="notice danger" role="alert">Too many cards were declined. Try again in an hour, or contact <bdi>{{ business.name }}</bdi>.</p>
  {% elif panel.card_form_url %}
  <form id="card-payment" class="stack" method="post" action="{{ document.public_path }}/pay">
    {% if panel.own_attempt and panel.own_attempt.failure == "declined" %}
    <p class="notice danger" role="alert">Your card was declined. Check the details or try another card.</p>
    {% elif panel.own_attempt %}
    <p class="notice danger" role="alert">The payment didn't go through. Please try again.</p>
    {% endif %}
    <iframe class="card card-form" title="Card details" data-src="{{ panel.card_form_url }}" allow="payment"></iframe>
    <input type="hidden" name="version" value="{{ document.version }}">
    <input type="hidden" name="amountMinor" value="{{ panel.due_minor }}">
    <input type="hidden" name="source">
    <noscript><p class="field-error">Turn on JavaScript to pay by card.</p></noscript>
  </form>
  <div id="card-processing" class="card pay-status" role="status" hidden>
    <span class="spinner" aria-hidden="true"></span>
    <h2>Processing your payment</h2>
    <p class="secondary">This takes a few seconds.</p>
  </div>
  <div id="pay-shortcut" class="action-bar pay-shortcut" hidden>
    <a class="button primary" href="#pay">{{ pay_title }}</a>
  </div>
  {% elif not has_other_ways %}
  <p class="card pay-instructions">Contact <bdi>{{ business.name }}</bdi> to arrange payment.</p>
  {% endif %}

  {% if has_other_ways %}
  <div class="card pay-instructions stack">
    {% if panel.card_form_url %}<h3 class="section-label">Other ways to pay</h3>{% endif %}
    {% if business.payment_instructions %}<p class="user-text" dir="auto">{{ business.payment_instructions }}</p>{% endif %}
    {% if business.payment_link %}
    <a class="button{{ ' primary' if not panel.card_form_url }}" href="{{ business.payment_link }}" rel="noreferrer">Pay online</a>
    {% endif %}
  </div>
  {% endif %}
  {% endif %}
</section>
<script type="module" src="/static/pay.js"></script>
