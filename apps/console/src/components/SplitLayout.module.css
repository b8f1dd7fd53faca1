.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
}

@media screen and (width >= 77em) {
  .layout {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);

    &[data-narrow-first='true'] {
      grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
    }
  }
}
