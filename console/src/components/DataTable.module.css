.card {
  container-type: inline-size;
  overflow-x: auto;
  scroll-margin-top: 100vh;
  /* The query below is in this unit, so more columns ask for more width. */
  font-size: max(1rem, var(--columns) / 7.3 * 1rem);
}

.bar {
  border-bottom: 1px solid var(--hairline);
}

.paging {
  border-top: 1px solid var(--hairline);
}

.table[aria-busy='true'] tbody {
  opacity: 0.45;
  transition: opacity 150ms 250ms;
}

.table th {
  color: var(--mantine-color-dimmed);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.table td {
  overflow-wrap: anywhere;
}

.table :where(th, td):where(:first-child) {
  padding-left: var(--mantine-spacing-md);
}

.table td[data-lead] {
  min-width: 9rem;
}

/* Where the columns do not fit, each row becomes a block of labelled lines. */
@container (max-width: 44em) {
  .table thead {
    display: none;
  }

  .table tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 5px 12px;
    padding: var(--mantine-spacing-md);
  }

  .table tr::after {
    order: 1;
    width: 100%;
    content: '';
  }

  .table td {
    padding: 0;
  }

  .table td:empty {
    display: none;
  }

  .table td[data-lead] {
    flex: 1 1 50%;
  }

  .table td[data-label]:not(:empty) {
    display: grid;
    order: 2;
    flex: 1 1 15rem;
    grid-template-columns: 7.5rem minmax(0, 1fr);
    align-items: baseline;
    justify-items: start;
  }

  .table td[data-label]::before {
    color: var(--mantine-color-dimmed);
    content: attr(data-label);
  }

  .table td[data-label] > * {
    grid-column: 2;
  }
}
