.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-gray-1);
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.5;
  vertical-align: middle;
  white-space: nowrap;

  &[data-tone='info'] {
    background: var(--colour-primary-tint);
    color: var(--colour-primary);
  }

  &[data-tone='success'] {
    background: var(--colour-success-tint);
    color: var(--colour-success);
  }

  &[data-tone='warning'] {
    background: var(--colour-warning-tint);
    color: var(--colour-warning);
  }

  &[data-tone='error'] {
    background: var(--colour-error-tint);
    color: var(--colour-error);
  }
}
