.printable {
  --background: #ffffff;
}

.headline h1 {
  color: var(--secondary-text);
  font-size: 0.9375rem;
  font-weight: 500;
}

.headline-amount {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  font-size: 2.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--divider);
}

label.line {
  gap: 12px;
  cursor: pointer;
}

label.line:active {
  background: var(--background);
}

.line input {
  display: grid;
  flex: none;
  place-content: center;
  width: 24px;
  height: 24px;
  border: 2px solid var(--outline);
  border-radius: 0;
  background: var(--surface);
  appearance: none;
  cursor: inherit;
}

.line input:checked {
  border-color: rgb(0 0 0 / 15%);
  background: var(--brand);
}

.line input:checked::before {
  width: 11px;
  height: 5px;
  border: solid var(--on-brand);
  border-width: 0 0 2px 2px;
  content: "";
  transform: translateY(-2px) rotate(-45deg);
}

.line-text {
  flex: 1;
}

.line-text > * {
  display: block;
}

.line-description {
  font-weight: 600;
}

.line-total,
.line-excluded,
.total-row dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.line-total {
  font-weight: 700;
}

.totals {
  max-width: 26rem;
  margin-left: auto;
  padding: 10px 16px;
  break-inside: avoid;
}

.total-row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 2px 0;
}

.total-row:not(.emphasized) dt {
  color: var(--secondary-text);
}

.total-row.emphasized {
  font-size: 1.0625rem;
  font-weight: 700;
}

.parties {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 16px;
}

.parties > :last-child {
  text-align: right;
}

.signature {
  break-inside: avoid;
}

.signature-image {
  margin-bottom: 4px;
  padding: 12px;
}

.signature-image svg {
  display: block;
  width: 100%;
  height: 72px;
}

.signature-image path {
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

/* The public page has its own payment section. */
@media screen {
  html:not(.printable) .printed-payment-details {
    display: none;
  }
}

@page {
  margin: 14mm;
}

@media print {
  :root {
    --background: #ffffff;
    font-size: 14px;
  }

  .column {
    max-width: none;
  }

  main.column {
    padding: 24px 1px 0;
  }

  .line {
    align-items: start;
    padding-block: 8px;
  }

  .line:not(.long) {
    break-inside: avoid;
  }

  form,
  .button,
  .icon-button,
  .notice {
    display: none !important;
  }
}
