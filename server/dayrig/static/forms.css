.narrow {
  max-width: 26rem;
  margin: 24px auto;
}

.field > * + * {
  margin-top: 6px;
}

.field > label,
.label {
  display: block;
  font-size: 0.875rem;
  font-weight: 600;
}

.field > input,
.field > textarea,
.field > select {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 0;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  resize: vertical;
}

.field > [aria-invalid] {
  border: 2px solid var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

button {
  border: 0;
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--outline);
  outline-color: var(--text);
  background: var(--surface);
  font-weight: 600;
  overflow-wrap: normal;
  text-decoration: none;
}

.stack > .button {
  width: 100%;
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

.button.primary {
  border-color: rgb(0 0 0 / 15%);
  background: var(--brand);
  color: var(--on-brand);
}

.button.plain {
  border-color: transparent;
  background: none;
  text-decoration: underline;
}

.button.destructive {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--surface);
}

.icon-button {
  flex: none;
  width: 44px;
  height: 44px;
  margin-right: -10px;
  padding: 10px;
}

.icon-button svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
}

.button-row,
.action-bar {
  display: flex;
  gap: 8px;
}

.button-row > *,
.action-bar > .primary {
  flex: 1;
}

.button-row > .button {
  padding-inline: 8px;
}

@media (max-width: 42rem) {
  html:has(.action-bar) {
    padding-bottom: 88px;
    scroll-padding-bottom: 88px;
  }

  .action-bar {
    position: fixed;
    inset: auto 0 0;
    padding: 12px 16px max(12px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--divider);
    background: var(--surface);
  }
}

dialog {
  width: min(26rem, 100% - 32px);
  margin: auto !important;
  padding: 24px;
  border: 0;
  box-shadow: 0 12px 32px rgb(0 0 0 / 25%);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.signature-pad {
  position: relative;
}

.signature-pad svg {
  display: block;
  border: 1px solid var(--outline);
  background: var(--surface);
  cursor: crosshair;
  fill: none;
  stroke: var(--text);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 6;
  touch-action: none;
}

.signature-pad button {
  position: absolute;
  top: 0;
  right: 0;
  min-height: 44px;
  padding: 0 16px;
  color: var(--secondary-text);
}
