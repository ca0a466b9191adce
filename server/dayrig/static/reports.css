:root {
  --gold: #d4a843;
  --gold-tint: #fbf3df;
}

.button.gold {
  border-color: var(--gold);
  background: var(--gold);
  color: var(--brand);
}

.sign-in {
  margin-top: 6vh;
  padding: 24px;
}

.reports-header .column,
.reports-header + .column {
  max-width: 72rem;
}

.reports-header p {
  color: #b9c6d3;
  font-size: 0.875rem;
}

.reports-header .button {
  padding-right: 0;
  outline-color: currentColor;
  white-space: nowrap;
}

.tabs {
  display: flex;
  max-width: 100%;
  overflow-x: auto;
}

.tabs a {
  padding: 12px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
  outline-offset: -2px;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:hover {
  background: var(--background);
}

.tabs a[aria-current] {
  box-shadow: inset 0 -3px var(--gold);
  color: var(--text);
}

.presets {
  padding: 0 4px;
  border-bottom: 1px solid var(--divider);
}

.range-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9.5rem, 1fr));
  align-items: end;
  gap: 12px;
  padding: 12px 16px;
}

.range-form > .field-error {
  grid-column: 1 / -1;
}

@media (min-width: 56rem) {
  .range-form {
    grid-template-columns: auto auto auto 1fr;
  }

  .range-form .field {
    display: flex;
    align-items: center;
    gap: 8px;
    white-space: nowrap;
  }

  .range-form .field > input {
    margin-top: 0;
  }

  .range-form .gold {
    justify-self: end;
  }
}

@media print {
  .reports-header .button,
  .range-form .button,
  .tabs {
    display: none;
  }
}
