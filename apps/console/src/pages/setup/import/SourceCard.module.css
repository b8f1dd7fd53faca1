.dropTarget {
  padding: 1.75rem 1rem;
  border: 2px dashed var(--colour-control-border);
  border-radius: var(--mantine-radius-md);
  background: var(--colour-card);
  text-align: center;

  &[data-active='true'] {
    border-color: var(--colour-primary);
    background: var(--colour-primary-tint);
  }
}
