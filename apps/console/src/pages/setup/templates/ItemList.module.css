.list {
  container-type: inline-size;
  margin: 0;
  padding: 0;
  list-style: none;
}

/* Keeps a focused field clear of the sticky bar that holds the Save button. */
html:has(.list) {
  scroll-padding-bottom: 5rem;
}

.row {
  --label-height: 1.5rem;

  display: grid;
  grid-template:
    'label label label'
    'rating weight actions' / minmax(5.75rem, 1fr) minmax(3.25rem, 1fr) auto;
  gap: 4px 8px;
  align-items: start;
  padding-block: 8px 12px;
  border-top: 1px solid var(--colour-border);

  label {
    display: block;
    height: var(--label-height);
    margin: 0;
    overflow: hidden;
  }
}

.position {
  display: none;
  grid-area: position;
  margin-top: var(--label-height);
  color: var(--colour-muted-text);
  font-weight: 600;
  line-height: 2.75rem;
}

.label {
  grid-area: label;
}

.maxRating {
  grid-area: rating;
}

.weight {
  grid-area: weight;
}

.actions {
  display: flex;
  grid-area: actions;
  justify-content: flex-end;
  margin-top: var(--label-height);

  [data-disabled] {
    background: none;
  }
}

@container (width < 19rem) {
  .row {
    grid-template: 'label label' 'rating weight' 'actions actions' / 1fr 1fr;
  }

  .actions {
    margin-top: 0;
  }
}

@container (width >= 40rem) {
  .position {
    display: block;
  }

  .row {
    grid-template: 'position label rating weight actions' / 1.75rem 1fr 7rem 7rem auto;
    padding-block: 4px;
    border-top: 0;

    /* The first row's labels serve as column headings. */
    & + & {
      --label-height: 0px;
    }
  }
}
