.preview {
  position: sticky;
  top: 12px;
  min-width: 0;
  max-width: 22.5rem;
  margin: 0;
  overflow-wrap: anywhere;

  figcaption {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 8px;
    margin-bottom: 6px;
    font-size: var(--mantine-font-size-sm);

    b {
      font-weight: 600;
    }

    span {
      color: var(--colour-muted-text);
    }
  }
}

.card {
  display: grid;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--colour-border);
  border-radius: var(--mantine-radius-md);
  background: var(--colour-card);
}

.line {
  display: flex;
  align-items: center;
  gap: 10px;

  > :first-child {
    flex: 1;
  }

  > svg {
    color: var(--colour-primary);
  }
}

.label {
  font-size: 0.9375rem;
  font-weight: 600;
}

.demands {
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-sm);
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.option,
.field,
.reason {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 2.75rem;
  padding: 4px 10px;
  border: 1px solid var(--colour-control-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--colour-surface);
}

.option {
  flex: 1 1 auto;
  justify-content: center;
  color: inherit;
  font-weight: 600;

  &:is(button) {
    cursor: pointer;
  }

  &[data-compact] {
    flex: none;
    font-weight: 500;
  }

  &[aria-pressed='true'] {
    border-color: transparent;
    background: var(--colour-primary);
    color: var(--colour-on-primary);

    &[data-failing='true'] {
      background: var(--colour-error);
    }
  }
}

.field {
  flex: 1;
  justify-content: space-between;
  color: var(--colour-muted-text);

  &[data-quiet] {
    border-color: var(--colour-border);
  }
}

.reason {
  border-radius: 1.375rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}
