:root.dark {
  --background: #26282c;
  --surface: #161616;
  --text: #e5e7eb;
  --secondary-text: #a1a1aa;
  --divider: #2a2a2a;
  --outline: #71717a;
  --danger: #f98a80;
  color-scheme: dark;
}

body {
  padding: 16px;
  background: var(--surface);
}

.field > input {
  font-variant-numeric: tabular-nums;
  outline-offset: -1px;
}

::placeholder {
  color: var(--secondary-text);
  opacity: 0.8;
}

.card-fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.button svg {
  width: 18px;
  margin-right: 8px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
}

.test-cards {
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.test-cards button {
  min-height: 44px;
  background: var(--background);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.test-cards button:active {
  opacity: 0.7;
}
