.figures,
.statistics {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.panel,
.statistics > .card {
  padding: 16px;
  break-inside: avoid;
}

.panel {
  display: flex;
  flex-direction: column;
}

.panel-heading,
.revenue-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  margin-bottom: 8px;
}

.panel-heading a {
  margin: -12px;
  padding: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}

.empty {
  margin: auto;
  padding: 32px 0;
  color: var(--secondary-text);
  text-align: center;
}

.statistics > .card {
  display: grid;
  align-content: center;
  border-top: 3px solid var(--brand);
}

.statistics > .card:nth-child(even) {
  border-top-color: var(--gold);
}

.statistics dt {
  font-weight: 600;
}

.statistic,
.revenue-amount {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.statistic {
  order: -1;
}

.revenue-amount {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  font-size: 2.125rem;
  line-height: 1.25;
}

.chart {
  width: calc(100% - 56px);
  height: 220px;
  margin: 16px 0 36px 56px;
  overflow: visible;
  fill: var(--secondary-text);
  font-size: 0.75rem;
}

.gridline {
  stroke: var(--divider);
}

.baseline {
  stroke: var(--outline);
}

.slot {
  fill: transparent;
}

g:hover > .slot {
  fill: rgb(212 168 67 / 18%);
}

.current {
  --series-color: var(--brand);
}

.previous {
  --series-color: #b9c6d3;
}

.chart :is(.current, .previous) {
  fill: var(--series-color);
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
}

.legend li::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 8px;
  background: var(--series-color);
  content: "";
}

.meter-row,
.invoice-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 12px;
  margin: 0 -16px;
  padding: 8px 16px;
  outline-offset: -2px;
  text-decoration: none;
}

:is(.meter-row, .invoice-row) .secondary {
  display: block;
}

:is(.meter-row, .invoice-row) > strong {
  grid-area: 1 / -2;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

a.meter-row:hover,
.meter-row[aria-current] {
  background: var(--gold-tint);
}

.meter {
  grid-column: 1 / -1;
  width: 100%;
  height: 12px;
  background: var(--background);
  fill: var(--brand);
}

.late .meter {
  fill: var(--danger);
}

.invoice-row {
  border-top: 1px solid var(--divider);
}

.invoice-row:last-child {
  margin-bottom: -12px;
}

.invoice-row p strong {
  font-weight: 600;
}

.invoice-row .badge {
  justify-self: start;
}

@media (max-width: 36rem) {
  .date-labels > :nth-child(even) {
    display: none;
  }
}

@media (min-width: 56rem) {
  .revenue-heading {
    margin-top: -12px;
  }

  .figures {
    grid-template-columns: repeat(6, minmax(0, 1fr));
  }

  .panel {
    grid-column: span 6;
  }

  .revenue {
    grid-column: span 4;
  }

  .half {
    grid-column: span 3;
  }

  .statistics {
    grid-column: span 2;
  }

  .meter-row {
    grid-template-columns: 9rem minmax(0, 1fr) minmax(2.5rem, auto);
    min-height: 56px;
  }

  a.meter-row {
    grid-template-columns: 9rem minmax(0, 1fr) minmax(7.5rem, auto);
  }

  .meter {
    grid-column: 2;
  }

  .invoice-row {
    grid-template-columns: minmax(0, 1fr) auto minmax(7.5rem, auto);
  }
}
