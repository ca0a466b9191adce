{% macro render_meter(value, maximum) %}
<svg class="meter" aria-hidden="true"><rect width="{{ (100 * value / maximum) | round(1) if maximum else 0 }}%" height="100%"/></svg>
{% endmacro %}

{% macro format_count(count, noun) %}{{ format_decimal(count, member.business.country) }} {{ noun }}{{ "s" if count != 1 }}{% endmacro %}

{% include "pages/reports/revenue.html" %}

<dl class="statistics">
  <div class="card">
    <dt>Outstanding</dt>
    <dd class="statistic">{{ format_amount(summary.outstanding_minor) }}</dd>
    <dd class="secondary">{{ format_amount(summary.overdue_minor) if summary.overdue_minor else "Nothing" }} overdue</dd>
  </div>
  <div class="card">
    <dt>Estimates approved</dt>
    {% if summary.approval_rate_pct is none %}
    <dd class="statistic">–</dd>
    <dd class="secondary">None sent in this period</dd>
    {% else %}
    <dd class="statistic">{{ summary.approval_rate_pct }}%</dd>
    <dd class="secondary">{{ summary.approved_estimate_count }} of {{ summary.sent_estimate_count }} sent</dd>
    {% endif %}
  </div>
  <div class="card">
    <dt>Tax invoiced</dt>
    <dd class="statistic">{{ format_amount(summary.tax_invoiced_minor) }}</dd>
    <dd class="secondary">{{ format_count(summary.issued_invoice_count, "invoice") }} for {{ format_amount(summary.invoiced_minor) }}</dd>
  </div>
</dl>

<section class="card panel half">
  <div class="panel-heading">
    <h2 class="section-label">Outstanding by age</h2>
    <p class="secondary">As of today</p>
  </div>
  {% for group in summary.outstanding_by_age %}
  <a class="meter-row{{ ' late' if not loop.first }}" href="/reports?{{ build_query_string(age=group.age) }}#invoices"{% if group.age == query.age %} aria-current="true"{% endif %}>
    <span>{{ age_labels[group.age] }} <span class="secondary">{{ format_count(group.invoice_count, "invoice") }}</span></span>
    {{ render_meter(group.balance_minor, summary.outstanding_minor) }}
    <strong>{{ format_amount(group.balance_minor) }}</strong>
  </a>
  {% endfor %}
</section>

<section class="card panel half">
  <div class="panel-heading">
    <h2 class="section-label">Jobs completed</h2>
    <p class="secondary">{{ format_count(summary.completed_job_count, "job") }}</p>
  </div>
  {% for technician in summary.jobs_by_technician %}
  <p class="meter-row">
    <span><bdi>{{ technician.name }}</bdi></span>
    {{ render_meter(technician.job_count, summary.jobs_by_technician[0].job_count) }}
    <strong>{{ format_decimal(technician.job_count, member.business.country) }}</strong>
  </p>
  {% else %}
  <p class="empty">No jobs were completed in this period.</p>
  {% endfor %}
</section>

<section class="card panel" id="invoices">
  <div class="panel-heading">
    <h2 class="section-label">Open invoices{% if query.age %} · {{ age_labels[query.age] }}{% endif %}</h2>
    {% if query.age or query.cursor %}<a href="/reports?{{ build_query_string(age=none) }}#invoices">Show all</a>{% endif %}
  </div>
  {% for invoice in invoices.items %}
  <div class="invoice-row">
    <p>
      <strong><bdi>{{ invoice.customer_name }}</bdi></strong>
      <span class="secondary">Invoice {{ invoice.number }} · Due {{ format_date(invoice.due_date, member.business.country) }}</span>
    </p>
    {% if invoice.overdue_days %}
    <span class="badge danger">{{ format_count(invoice.overdue_days, "day") }} late</span>
    {% elif invoice.paid_minor %}
    <span class="badge warning">Partly paid</span>
    {% endif %}
    <strong>{{ format_amount(invoice.balance_minor) }}</strong>
  </div>
  {% else %}
  <p class="empty">{{ "No open invoices of this age." if query.age else "Nobody owes you anything right now." }}</p>
  {% endfor %}
  {% if invoices.next_cursor %}
  <a class="button" href="/reports?{{ build_query_string(cursor=invoices.next_cursor) }}#invoices">Older invoices</a>
  {% endif %}
</section>
