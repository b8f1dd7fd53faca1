.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
  gap: var(--mantine-spacing-sm);

  select {
    text-overflow: ellipsis;
  }
}
