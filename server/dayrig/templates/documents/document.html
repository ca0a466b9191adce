{# The parts of an estimate, invoice or receipt, for the public page and the PDF alike.
   Import it with context: `business`, `document`, `kind`, `deposit` for an estimate and `payment` for a receipt.
   With a `quote`, an estimate's optional lines are checkboxes and its figures are the quote's. #}
{% set is_quoting = quote is defined and quote is not none %}
{% set totals = quote if is_quoting else document %}

{% macro render_money(amount_minor) %}{{ format_money(amount_minor, document.currency, business.country) }}{% endmacro %}
{% macro render_date(day) %}{{ format_date(day, business.country) }}{% endmacro %}
{% macro render_local_date(instant) %}{{ render_date(to_local_date(instant, business.time_zone)) }}{% endmacro %}

{% macro render_headline(title, amount_minor, badge=none, tone=none) %}
<section class="headline">
  <h1>{{ title }} for <bdi>{{ document.customer.name }}</bdi></h1>
  <p class="headline-amount">
    <span id="headline-amount" aria-live="polite">{{ render_money(amount_minor) }}</span>
    {% if badge %}<span class="badge {{ tone }}">{{ badge }}</span>{% endif %}
  </p>
  <p class="secondary">{{ caller() }}</p>
</section>
{% endmacro %}

{% macro render_summary() %}
{% if kind == "estimate" %}
  {% set status = document.current_status %}
  {% set badge, tone = {"approved": ("Approved", "success"), "declined": ("Declined", "danger"), "expired": ("Expired", "neutral")}.get(status, (none, none)) %}
  {% call render_headline("Estimate " ~ document.number, totals.total_minor, badge, tone) %}
    {% if document.title %}<bdi>{{ document.title }}</bdi> · {% endif %}
    {% if status in ("approved", "declined") %}{{ badge }} on {{ render_local_date(document.answered_at) }}{% else %}Valid until {{ render_date(document.valid_until) }}{% endif %}
  {% endcall %}
{% elif kind == "receipt" %}
  {% set badge, tone = ("Refunded", "neutral") if payment.refunded_at else ("Received", "success") %}
  {% call render_headline("Deposit receipt" if payment.is_deposit else "Receipt", payment.amount_minor, badge, tone) %}
    Invoice {{ document.number }} · {{ PAYMENT_METHOD_LABELS[payment.method] }} · {{ render_local_date(payment.created_at) }}
  {% endcall %}
{% elif document.status == "paid" %}
  {% call render_headline("Invoice " ~ document.number, document.total_minor, "Paid", "success") %}Paid in full. Thank you.{% endcall %}
{% elif document.status == "void" %}
  {% call render_headline("Invoice " ~ document.number, 0, "Void", "neutral") %}This invoice was cancelled. There is nothing to pay.{% endcall %}
{% else %}
  {% call render_headline("Invoice " ~ document.number, document.balance_minor, "Overdue" if document.overdue_days, "danger") %}
    Due {{ render_date(document.due_date) }}
  {% endcall %}
{% endif %}
{% endmacro %}

{% macro render_total_row(label, amount, is_emphasized=false) %}
<div class="total-row{{ ' emphasized' if is_emphasized }}"><dt>{{ label }}</dt><dd>{{ amount }}</dd></div>
{% endmacro %}

{% macro render_deposit_rows() %}
{% set amount_minor = quote.deposit_minor if is_quoting else (deposit and deposit.amount_minor) %}
{% if amount_minor %}
  {% set label = "Deposit " ~ format_decimal(document.deposit_pct, business.country) ~ "%" if document.deposit_pct else "Deposit" %}
  {% if document.status != "approved" %}
    {{ render_total_row(label ~ ", due on approval", render_money(amount_minor)) }}
  {% else %}
    {% if deposit.paid_minor < amount_minor %}{{ render_total_row(label, render_money(amount_minor)) }}{% endif %}
    {% if deposit.paid_minor %}{{ render_total_row("Deposit paid", render_money(deposit.paid_minor)) }}{% endif %}
  {% endif %}
{% endif %}
{% endmacro %}

{% macro render_payment_rows() %}
{% for item in document.payments %}
  {% set label = "Deposit paid" if item.is_deposit else PAYMENT_METHOD_LABELS[item.method] %}
  {{ render_total_row(label ~ " · " ~ render_local_date(item.created_at), "−" ~ render_money(item.amount_minor)) }}
  {% if item.refunded_at %}{{ render_total_row("Refunded · " ~ render_local_date(item.refunded_at), render_money(item.amount_minor)) }}{% endif %}
{% endfor %}
{% if document.overpaid_minor %}
  {{ render_total_row("Overpaid", render_money(document.overpaid_minor), true) }}
{% elif document.payments %}
  {{ render_total_row("Due after the work" if document.follows_job else "Balance due", render_money(document.balance_minor), true) }}
{% endif %}
{% endmacro %}

{% macro render_totals() %}
<dl id="totals" class="totals">
  {% if document.discount_minor or totals.tax_minor %}
  {{ render_total_row("Items", render_money(totals.subtotal_minor + document.discount_minor)) }}
  {% endif %}
  {% if document.discount_minor %}{{ render_total_row("Discount", "−" ~ render_money(document.discount_minor)) }}{% endif %}
  {% if totals.tax_minor %}
  {{ render_total_row("Tax " ~ format_decimal(document.tax_rate_pct, business.country) ~ "%", render_money(totals.tax_minor)) }}
  {% endif %}
  {{ render_total_row("Total", render_money(totals.total_minor), true) }}
  {{ render_deposit_rows() if kind == "estimate" else render_payment_rows() }}
</dl>
{% endmacro %}

{% macro render_line_content(line) %}
<span class="line-text">
  <span class="line-description user-text" dir="auto">{{ line.description }}</span>
  <span class="secondary">
    {% if line.optional %}{{ "Added option" if line.selected else "Optional" }} · {% endif %}
    {% if line.service_date %}{{ render_date(line.service_date) }} · {% endif %}
    {{ format_decimal(line.qty, business.country) }} × {{ render_money(line.unit_price_minor) }}
    {% if document.tax_rate_pct and not line.taxable %} · No tax{% endif %}
  </span>
</span>
{% if not line.optional or line.selected %}
<span class="line-total">{{ render_money(line.total_minor) }}</span>
{% elif document.status == "approved" %}
<span class="line-excluded secondary">Not included</span>
{% else %}
<span class="line-total">+{{ render_money(line.total_minor) }}</span>
{% endif %}
{% endmacro %}

{% macro render_items() %}
<section class="card items" aria-label="Items">
  <ul>
    {% for line in document.line_items %}
    {% if line.optional and is_quoting %}
    <li>
      <label class="line">
        <input type="checkbox" form="approval" name="selectedLineIndexes" value="{{ line.position }}" autocomplete="off" disabled{{ " checked" if line.position in quote.selected_line_indexes }}>
        {{ render_line_content(line) }}
      </label>
    </li>
    {% else %}
    {% set is_long = line.description | length > 600 or line.description.splitlines() | length > 8 %}
    <li class="line{{ ' long' if is_long }}">{{ render_line_content(line) }}</li>
    {% endif %}
    {% endfor %}
  </ul>
  {% if is_quoting %}
  <p id="quote-error" class="notice danger" role="alert" hidden>The total couldn't be updated. Check your connection and try again.</p>
  {% endif %}
  {{ render_totals() }}
</section>
{% endmacro %}

{% macro render_parties() %}
{% set issued_at = (document.sent_at if kind == "estimate" else document.issued_at) or document.created_at %}
<dl class="parties">
  <div>
    <dt class="section-label">{{ "Prepared for" if kind == "estimate" else "Billed to" }}</dt>
    <dd><bdi>{{ document.customer.name }}</bdi></dd>
    {% if document.address %}<dd class="user-text secondary" dir="auto">{{ document.address.line }}</dd>{% endif %}
  </div>
  <div>
    <dt class="section-label">{{ "Date" if kind == "estimate" else "Invoice date" }}</dt>
    <dd>{{ render_local_date(issued_at) }}</dd>
  </div>
</dl>
{% endmacro %}

{% macro render_closing() %}
{% if kind == "estimate" and document.signature %}
<section class="signature">
  <h2 class="section-label">Signed</h2>
  <div class="card signature-image" role="img" aria-label="Signature">{{ render_signature_svg(document.signature.strokes) | safe }}</div>
  <p class="secondary"><bdi>{{ document.signature.signer_name }}</bdi>, {{ render_local_date(document.signature.signed_at) }}</p>
</section>
{% endif %}
{% if kind == "invoice" and document.balance_minor and (business.payment_instructions or business.payment_link) %}
<section class="printed-payment-details">
  <h2 class="section-label">How to pay</h2>
  <p class="user-text" dir="auto">{{ business.payment_instructions }}</p>
  {% if business.payment_link %}<a href="{{ business.payment_link }}" rel="noreferrer">{{ business.payment_link }}</a>{% endif %}
</section>
{% endif %}
{% for label, text in (("Notes", document.notes), ("Terms", business.terms)) if text %}
<section>
  <h2 class="section-label">{{ label }}</h2>
  <p class="user-text" dir="auto">{{ text }}</p>
</section>
{% endfor %}
{% endmacro %}
