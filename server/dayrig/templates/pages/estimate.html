{% extends "pages/document.html" %}
{% from "pages/fields.html" import render_field %}
{% set kind = "estimate" %}
{% set status = document.current_status %}
{% set is_open = status in ("sent", "viewed") %}

{% block title %}Estimate {{ document.number }}{% endblock %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/pay.css">
{% if is_open %}<script type="module" src="/static/estimate.js"></script>{% endif %}
{% endblock %}

{% block notice %}
{% if panel.due_minor %}
<p class="notice success" role="status">Thank you for your approval. One step is left: <a href="#pay">the {{ format_money(panel.due_minor, document.currency, business.country) }} deposit</a>.</p>
{% elif status == "approved" %}
<p class="notice success" role="status">Thank you. <bdi>{{ business.name }}</bdi> has your approval and will be in touch.</p>
{% elif status == "declined" %}
<p class="notice neutral" role="status">You declined this estimate. If you change your mind, ask <bdi>{{ business.name }}</bdi> to send it again.</p>
{% elif status == "expired" %}
<p class="notice neutral" role="status">This estimate has expired. Ask <bdi>{{ business.name }}</bdi> for a new one.</p>
{% elif "version" in errors %}
<p class="notice warning" role="alert">This estimate changed while you had it open. Check the new figures, then sign again.</p>
{% endif %}
{% endblock %}

{% block actions %}
{% if is_open %}
<form id="approval" class="stack" method="post" action="{{ document.public_path }}/approve" data-viewed-url="{{ document.public_path }}/viewed" data-quote-url="{{ document.public_path }}/quote" data-page-url="{{ document.public_path }}">
  <input type="hidden" name="version" value="{{ document.version }}">
  <input type="hidden" name="strokes" value="{{ '[]' if 'strokes' in errors else form.strokes }}">
  {{ render_field("signerName", "Your full name", form.signer_name, "Enter your name." if "signer_name" in errors, autocomplete="name", maxlength=200, required="") }}
  <div class="field">
    <p class="label" id="signature-label">Your signature</p>
    <div class="signature-pad">
      <svg id="signature-pad" viewBox="0 0 1000 400" tabindex="0" role="application" aria-labelledby="signature-label" aria-describedby="signature-hint"><path/></svg>
      <button type="button" id="signature-clear">Clear</button>
    </div>
    <p class="secondary" id="signature-hint">Sign with your finger, your mouse or the arrow keys.</p>
    <p class="field-error" id="signature-error" role="alert"{{ " hidden" if "strokes" not in errors }}>Draw your signature in the box.</p>
    <noscript><p class="field-error">Turn on JavaScript to sign.</p></noscript>
  </div>
  <div class="action-bar">
    <button type="button" class="button" popovertarget="decline">Decline</button>
    <button id="approve" class="button primary">Approve {{ format_money(quote.total_minor, document.currency, business.country) }}</button>
  </div>
</form>
<dialog id="decline" popover aria-labelledby="decline-title">
  <form class="stack" method="post" action="{{ document.public_path }}/decline">
    <h2 id="decline-title">Decline this estimate?</h2>
    {{ render_field("reason", "Reason", type="textarea", hint="optional", rows=3, maxlength=2000) }}
    <div class="button-row">
      <button type="button" class="button" popovertarget="decline" popovertargetaction="hide">Go back</button>
      <button class="button destructive">Yes, decline</button>
    </div>
  </form>
</dialog>
{% elif panel.due_minor or refusal %}
{% set pay_title = "Pay the deposit" %}
{% include "documents/pay_panel.html" %}
{% endif %}
{% endblock %}
