.pay {
  margin-block: 24px;
  scroll-margin-top: 16px;
}

.pay > h2 + *,
.pay-instructions > .section-label + * {
  margin-top: 8px;
}

.card-form {
  display: block;
  box-sizing: content-box;
  width: calc(100% - 2px);
  height: 280px;
}

.pay-instructions {
  padding: 16px;
}

.pay-status {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 24px;
  text-align: center;
}

.pay-status .secondary {
  max-width: 20rem;
  font-size: 0.9375rem;
}

.spinner {
  width: 36px;
  height: 36px;
  margin-bottom: 8px;
  border: 3px solid var(--divider);
  border-top-color: var(--text);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.9s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (min-width: 42.01rem) {
  .pay-shortcut {
    display: none;
  }
}

@media print {
  .pay {
    display: none;
  }
}
