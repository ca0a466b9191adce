{# Chart coordinates are percentages, so the plot stretches while its text keeps its size. #}
{% set slot_width = 100 / summary.revenue_buckets | length %}
{% set bar_width = [slot_width * 0.36, 9] | min %}
{% set change_pct = summary.revenue_change_pct %}

{% macro render_bar(class_name, x_pct, amount_minor) %}
{% set top_pct, bottom_pct = [axes.get_y_pct(amount_minor), axes.get_y_pct(0)] | sort %}
<rect class="{{ class_name }}" x="{{ x_pct | round(3) }}%" y="{{ top_pct }}%" width="{{ bar_width | round(3) }}%" height="{{ (bottom_pct - top_pct) | round(2) }}%"/>
{% endmacro %}

<section class="card panel revenue">
  <div class="revenue-heading">
    <div>
      <h2 class="section-label">Revenue · tax included</h2>
      <p class="revenue-amount">
        {{ format_amount(summary.revenue_minor) }}
        {% if change_pct %}
        <span class="badge {{ 'success' if change_pct > 0 else 'danger' }}">{{ format_decimal(change_pct | abs, member.business.country) }}% {{ "up" if change_pct > 0 else "down" }}</span>
        {% elif change_pct == 0 %}
        <span class="badge neutral">No change</span>
        {% endif %}
      </p>
      <p class="secondary">{{ format_amount(summary.previous_revenue_minor) }} in the period before</p>
    </div>
    <nav class="tabs" aria-label="Group revenue by">
      {% for interval in summary.available_intervals %}
      <a href="/reports?{{ build_query_string(interval=interval) }}"{% if interval == summary.interval %} aria-current="true"{% endif %}>{{ interval | capitalize }}</a>
      {% endfor %}
    </nav>
  </div>

  {% if summary.revenue_buckets | selectattr("revenue_minor") | list or summary.previous_revenue_minor %}
  <svg class="chart" role="list" aria-label="Revenue by {{ summary.interval }}">
    {% for amount_minor, label in axes.amount_labels.items() %}
    <line class="{{ 'gridline' if amount_minor else 'baseline' }}" x2="100%" y1="{{ axes.get_y_pct(amount_minor) }}%" y2="{{ axes.get_y_pct(amount_minor) }}%"/>
    <text x="-8" y="{{ axes.get_y_pct(amount_minor) }}%" dy="4" text-anchor="end" aria-hidden="true">{{ label }}</text>
    {% endfor %}
    {% for bucket in summary.revenue_buckets %}
    {% set center_pct = (loop.index0 + 0.5) * slot_width %}
    <g role="listitem">
      <title>{{ format_period(bucket.from_date, bucket.to_date) }}: {{ format_amount(bucket.revenue_minor) }} ({{ format_amount(bucket.previous_revenue_minor) }} in the period before)</title>
      <rect class="slot" x="{{ (loop.index0 * slot_width) | round(3) }}%" width="{{ slot_width | round(3) }}%" height="100%"/>
      {{ render_bar("previous", center_pct - bar_width, bucket.previous_revenue_minor) }}
      {{ render_bar("current", center_pct, bucket.revenue_minor) }}
    </g>
    {% endfor %}
    <g class="date-labels" aria-hidden="true">
      {% for index, label in axes.date_labels.items() %}
      <text x="{{ ((index + 0.5) * slot_width) | round(3) }}%" y="100%" dy="20" text-anchor="middle">{{ label }}</text>
      {% endfor %}
    </g>
  </svg>
  <ul class="legend secondary">
    <li class="current">{{ format_period(summary.from_date, summary.to_date) }}</li>
    <li class="previous">{{ format_period(summary.previous_from_date, summary.previous_to_date) }}</li>
  </ul>
  {% else %}
  <p class="empty">No payments in this period. Try a longer range.</p>
  {% endif %}
</section>
