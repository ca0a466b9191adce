{% macro render_brand_properties(business) -%}
:root { --brand: {{ business.brand_color if business else "#0F2A42" }}; --on-brand: {{ business.brand_text_color if business else "#FFFFFF" }}; }
{%- endmacro %}

{% macro render_brand_header(business, logo_url, is_printable=false) %}
<header class="brand">
  <div class="column brand-row">
    {% if not business %}
    <img src="/static/mark.svg" alt="" width="32" height="32">
    {% elif logo_url %}
    <img class="brand-logo" src="{{ logo_url }}" alt="">
    {% endif %}
    <div class="brand-text">
      <p class="brand-name"><bdi>{{ business.name if business else "Dayrig" }}</bdi></p>
      {% if business and business.phone %}
      <a href="tel:{{ business.phone }}">{{ format_phone(business.phone, business.country) }}</a>
      {% endif %}
    </div>
    {% if is_printable %}
    <button type="button" class="icon-button" data-print aria-label="Print or save as PDF">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M8 9H5v12h14V9h-3M12 2v14m-4-4 4 4 4-4"/></svg>
    </button>
    {% endif %}
  </div>
</header>
{% endmacro %}

{% macro render_business_footer(business) %}
<footer class="business-details">
  <p><strong><bdi>{{ business.name }}</bdi></strong></p>
  {% if business.address %}<p class="user-text" dir="auto">{{ business.address }}</p>{% endif %}
  {% if business.phone %}<p>{{ format_phone(business.phone, business.country) }}</p>{% endif %}
  {% if business.email %}<p>{{ business.email }}</p>{% endif %}
  {% if business.tax_number %}<p>Tax number {{ business.tax_number }}</p>{% endif %}
</footer>
{% endmacro %}
