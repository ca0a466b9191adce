{# The parts of the estimate page that depend on the selected lines. The page's script swaps them in by id. #}
{% set kind = "estimate" %}
{% import "documents/document.html" as parts with context %}
<span id="headline-amount">{{ parts.render_money(quote.total_minor) }}</span>
<span id="approve">Approve {{ parts.render_money(quote.total_minor) }}</span>
{{ parts.render_totals() }}
