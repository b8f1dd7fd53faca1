.container {
  position: relative;
  container-type: inline-size;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  th,
  td {
    padding: 6px 8px;
    text-align: left;
  }

  th {
    color: var(--colour-muted-text);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    white-space: nowrap;
  }

  td {
    height: 2.8125rem;
    border-top: 1px solid var(--colour-border);
    overflow-wrap: anywhere;
  }

  [data-align='right'] {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  tr:has(.rowLink) {
    position: relative;

    &:hover {
      background: var(--colour-card);
    }

    :where(a, button):where(:not(.rowLink)) {
      position: relative;
      z-index: 1;
    }
  }
}

.rowLink {
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--colour-primary);
  }

  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}

.cellDetail {
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-sm);
}

@container (width >= 44rem) {
  .table [data-hidden-from='md'] {
    display: none;
  }
}

@container (width >= 36rem) {
  .table [data-hidden-from='sm'] {
    display: none;
  }
}

@container (width < 44rem) {
  .table [data-visible-from='md'] {
    display: none;
  }
}

@container (width < 36rem) {
  .table [data-visible-from='sm'] {
    display: none;
  }

  .table :is(th, td) {
    padding-inline: 4px;
  }
}

@media print {
  .table td {
    height: auto;
  }

  /* A scroll container clips the rows that a page break moves down. */
  .container {
    overflow: visible;
  }
}
