.timeline {
  margin: 4px 0 0;
  padding: 0;
  overflow-wrap: anywhere;

  > li {
    display: grid;
    grid-template-columns: 2rem minmax(0, 1fr);
    gap: 12px;

    /* The line that joins this entry's icon to the next. */
    &:not(:last-child) {
      padding-bottom: 16px;
      background: linear-gradient(var(--colour-border) 0 0) calc(1rem - 1px) 2rem / 2px 100%
        no-repeat;
    }
  }
}
