.list {
  margin: 0;

  > div {
    display: grid;
    grid-template-columns: 6.25rem minmax(0, 1fr);
    align-items: baseline;
    gap: 8px;
    padding-block: var(--detail-row-padding, 5px);
  }

  dt {
    color: var(--colour-muted-text);
    font-size: var(--mantine-font-size-sm);
  }

  dd {
    margin: 0;
  }
}
