.booking-heading p {
  color: var(--secondary-text);
}

.booking-form {
  padding: 16px;
}

.booking-form > .secondary {
  text-align: center;
}

.booking-website {
  display: none;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}

.notice a {
  white-space: nowrap;
}

.business-details {
  padding-top: 0;
  border-top: 0;
}

@media (min-width: 42rem) {
  .booking-heading {
    padding-top: 16px;
  }

  .booking-form {
    padding: 24px;
  }
}
