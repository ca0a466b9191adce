{# The parts of an estimate, invoice or receipt, for the public page and the PDF alike.
   Import it with context: `business`, `document`, `kind` and, for a receipt, `payment`. #}
{% from "branding.html" import render_business_footer %}

{% macro render_money(amount_minor) %}{{ format_money(amount_minor, document.currency, business.country) }}{% endmacro %}
{% macro render_date(day) %}{{ format_date(day, business.country) }}{% endmacro %}
{% macro render_local_date(instant) %}{{ render_date(to_local_date(instant, business.time_zone)) }}{% endmacro %}

{% macro render_headline(title, amount_minor, badge=none, tone=none) %}
<section class="headline">
  <h1>{{ title }} for <bdi>{{ document.customer.name }}</bdi></h1>
  <p class="headline-amount">
    <span>{{ render_money(amount_minor) }}</span>
    {% if badge %}<span class="badge {{ tone }}">{{ badge }}</span>{% endif %}
  </p>
  <p class="secondary">{{ caller() }}</p>
</section>
{% endmacro %}

{% macro render_summary() %}
{% if kind == "estimate" %}
  {% set status = document.current_status %}
  {% set badge, tone = {"approved": ("Approved", "success"), "declined": ("Declined", "danger"), "expired": ("Expired", "neutral")}.get(status, (none, none)) %}
  {% call render_headline("Estimate " ~ document.number, document.total_minor, badge, tone) %}
    {% if document.title %}<bdi>{{ document.title }}</bdi> · {% endif %}
    {% if status == "approved" %}Approved on {{ render_local_date(document.answered_at) }}{% else %}Valid until {{ render_date(document.valid_until) }}{% endif %}
  {% endcall %}
{% elif kind == "receipt" %}
  {% set badge, tone = ("Refunded", "neutral") if payment.refunded_at else ("Received", "success") %}
  {% call render_headline("Receipt", payment.amount_minor, badge, tone) %}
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

{% macro render_totals() %}
<dl class="totals">
  {% if document.discount_minor or document.tax_minor %}
  {{ render_total_row("Items", render_money(document.subtotal_minor + document.discount_minor)) }}
  {% endif %}
  {% if document.discount_minor %}{{ render_total_row("Discount", "−" ~ render_money(document.discount_minor)) }}{% endif %}
  {% if document.tax_minor %}
  {{ render_total_row("Tax " ~ format_decimal(document.tax_rate_pct, business.country) ~ "%", render_money(document.tax_minor)) }}
  {% endif %}
  {{ render_total_row("Total", render_money(document.total_minor), true) }}
  {% if kind != "estimate" and document.payments %}
    {% for item in document.payments %}
      {{ render_total_row(PAYMENT_METHOD_LABELS[item.method] ~ ", " ~ render_local_date(item.created_at), "−" ~ render_money(item.amount_minor)) }}
      {% if item.refunded_at %}{{ render_total_row("Refunded, " ~ render_local_date(item.refunded_at), render_money(item.amount_minor)) }}{% endif %}
    {% endfor %}
    {{ render_total_row("Balance due", render_money(document.balance_minor), true) }}
  {% endif %}
</dl>
{% endmacro %}

{% macro render_items() %}
<section class="card items" aria-label="Items">
  <ul>
    {% for line in document.line_items %}
    <li class="line">
      <div>
        <p class="line-description user-text" dir="auto">{{ line.description }}</p>
        <p class="secondary">
          {% if line.service_date %}{{ render_date(line.service_date) }} · {% endif %}
          {{ format_decimal(line.qty, business.country) }} × {{ render_money(line.unit_price_minor) }}
          {% if document.tax_rate_pct and not line.taxable %} · No tax{% endif %}
        </p>
      </div>
      <p class="line-total">{{ render_money(line.total_minor) }}</p>
    </li>
    {% endfor %}
  </ul>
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
{% for label, text in (("Notes", document.notes), ("Terms", business.terms)) if text %}
<section>
  <h2 class="section-label">{{ label }}</h2>
  <p class="user-text" dir="auto">{{ text }}</p>
</section>
{% endfor %}
{% endmacro %}
