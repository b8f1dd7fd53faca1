.container {
  container-type: inline-size;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

/* Keeps a focused field clear of the sticky bar that holds the Save button. */
html:has(.list) {
  scroll-padding-bottom: 7.5rem;
}

.header,
.row {
  display: grid;
  grid-template:
    'handle selection actions'
    'label label label'
    'answer answer weight'
    'details details details' / 2.75rem minmax(0, 1fr) 5.5rem;
  align-items: start;
}

.header {
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  > span {
    display: none;
  }
}

.row {
  position: relative;
  padding-block: 2px 12px;
  border-top: 1px solid var(--colour-border);
  background: var(--colour-surface);

  &[data-heading='true'] .label input {
    background: var(--colour-primary-tint);
    color: var(--colour-primary);
    font-weight: 700;

    &::placeholder {
      font-weight: 400;
    }
  }

  &[data-dragging='true'] {
    z-index: 2;
    border-radius: var(--mantine-radius-md);
    box-shadow: var(--mantine-shadow-lg);
  }

  @media (prefers-reduced-motion: reduce) {
    transition: none !important;
  }
}

.handle {
  display: grid;
  grid-area: handle;
  place-items: center;
  height: 2.75rem;
  padding: 0;
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: none;
  color: var(--colour-muted-text);
  cursor: grab;
  touch-action: none;

  &[aria-pressed='true'] {
    cursor: grabbing;
  }
}

.selection {
  display: flex;
  grid-area: selection;
  align-items: center;
  gap: 8px;
  height: 2.75rem;
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.label {
  grid-area: label;
}

.answer {
  grid-area: answer;
  margin-right: 8px;
}

.weight {
  grid-area: weight;
}

:is(.answer, .weight) label {
  margin-top: 6px;
}

.actions {
  display: flex;
  grid-area: actions;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  grid-area: details;
  align-items: center;
  gap: 2px 8px;
  margin-top: 4px;
  color: var(--colour-muted-text);
  font-size: var(--mantine-font-size-xs);
}

.options {
  display: grid;
  grid-area: details;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 28px;
  align-items: start;
  margin-top: 12px;
}

@container (width >= 42rem) {
  .header,
  .row {
    grid-template:
      'handle selection label answer weight actions'
      '. . details details details details' / 2.75rem 4.5rem minmax(0, 1fr) clamp(
        10rem,
        22cqw,
        15rem
      )
      6rem 5.5rem;
  }

  .header {
    align-items: center;

    > span {
      display: block;
    }
  }

  .row {
    padding-block: 4px;
    border-top: 0;

    &[data-heading='true'] {
      &:not(:first-child) {
        padding-top: 16px;
      }

      .label {
        grid-column-end: weight;
      }
    }
  }

  .label,
  .weight {
    margin-right: 8px;
  }

  /* The header names the columns. */
  :is(.answer, .weight) label {
    display: none;
  }

  .options {
    margin-block: 8px;
    padding: 16px;
    border: 1px solid var(--colour-border);
    border-radius: var(--mantine-radius-md);
  }
}

@container (width >= 54rem) {
  .options {
    grid-template-columns: minmax(0, 1fr) 22.5rem;
  }
}
