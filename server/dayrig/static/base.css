@font-face {
  font-family: Inter;
  font-weight: 400 800;
  font-display: swap;
  src: url("fonts/inter.woff2") format("woff2");
}

:root {
  --background: #f3f4f6;
  --surface: #ffffff;
  --text: #1f2937;
  --secondary-text: #566070;
  --divider: #e5e7eb;
  --outline: #868e9b;
  --danger: #b42318;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.125rem;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: 2px;
}

.column {
  max-width: 42rem;
  margin: 0 auto;
  padding: 16px;
}

main > * + *,
.stack > * + * {
  margin-top: 16px;
}

.brand {
  background: var(--brand);
  color: var(--on-brand);
}

.brand-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 84px;
}

.brand-logo {
  height: 48px;
  max-width: 30%;
  background: var(--surface);
  object-fit: contain;
}

.brand-text {
  flex: 1;
}

.brand-text a {
  font-size: 0.875rem;
  text-decoration: none;
}

.brand-name {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.25;
}

.card {
  border: 1px solid var(--divider);
  background: var(--surface);
}

.secondary {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 400;
}

.section-label {
  margin-bottom: 4px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.user-text {
  text-align: left;
  white-space: pre-line;
}

.badge {
  padding: 3px 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.notice {
  padding: 12px 16px;
  font-weight: 500;
}

.success {
  background: #dcf5e4;
  color: #166534;
}

.warning {
  background: #fdefd3;
  color: #92400e;
}

.danger {
  background: #fde7e5;
  color: var(--danger);
}

.neutral {
  background: #e8ebef;
  color: #475569;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 64px 0;
  text-align: center;
}

.message .secondary {
  max-width: 22rem;
  font-size: 0.9375rem;
}

.message-icon {
  width: 88px;
  padding: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 1.6;
}

.business-details {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  color: var(--secondary-text);
  font-size: 0.8125rem;
  break-inside: avoid;
}
