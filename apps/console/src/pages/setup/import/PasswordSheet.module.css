.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: 10px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.entry {
  padding: 14px;
  border: 1px dashed var(--colour-control-border);

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: baseline;
    gap: 4px 12px;
    margin: 8px 0 0;
  }

  dt {
    color: var(--colour-muted-text);
    font-size: var(--mantine-font-size-sm);
  }

  dd {
    margin: 0;
    font-family: var(--mantine-font-family-monospace);
    font-weight: 600;
    overflow-wrap: anywhere;
  }
}

@media print {
  section:has(> .list) {
    padding: 0 !important;
    border: 0;

    > :not(.list) {
      display: none;
    }
  }
}
