.grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 10px;
}

.metric {
  display: flex;
  flex-direction: column;
  gap: 3px;
  padding: 14px var(--mantine-spacing-md);
  border: 1px solid var(--colour-border);
  border-radius: var(--mantine-radius-md);
  background: var(--colour-surface);
  color: inherit;
  text-decoration: none;

  &[href]:hover {
    border-color: var(--colour-primary);
  }

  &[href]:active {
    background: var(--colour-primary-tint);
  }
}

.label {
  display: flex;
  justify-content: space-between;
  margin-right: -6px;
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: 1.4;
}

.value {
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.25;
}

@media screen and (width < 48em) {
  .metric:last-child:nth-child(odd) {
    grid-column: 1 / -1;
  }
}

@media print, (width >= 48em) {
  .grid {
    grid-template-columns: none;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: var(--mantine-spacing-md);

    &:has(> :nth-child(6)) {
      grid-template-columns: repeat(3, minmax(0, 1fr));
      grid-auto-flow: row;
    }
  }
}

@media print {
  .value {
    width: 100%;
  }

  .label svg {
    display: none;
  }
}
