.name {
  min-width: 7rem;
  padding-left: 18px;

  &[data-grouped='true'] {
    padding-left: 30px;
  }
}

tr:has([data-grouped='true'] .siteButton) {
  background: var(--colour-card);
}

.siteButton {
  display: flex;
  align-items: center;
  gap: 4px;
  width: calc(100% + 24px);
  margin: -6px 0 -6px -24px;
  padding-block: 6px;
  border-radius: var(--mantine-radius-sm);
  font-weight: 600;

  &:disabled {
    cursor: default;

    svg {
      visibility: hidden;
    }
  }
}

/* The button has a line of its own beneath the last area's metrics. */
tr:has(.moreButton) {
  position: relative;

  > td {
    padding-block: 11px 50px;
  }

  .name > button.moreButton {
    position: absolute;
    bottom: 0;
    display: block;
    height: 44px;
    font-weight: 600;
  }
}

.average {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 6px;

  a,
  b {
    min-width: 2.5rem;
    font-weight: 700;
  }
}

.bar {
  width: clamp(2.5rem, 25cqw - 7rem, 10rem);
}

@container (width < 36rem) {
  .bar {
    display: none;
  }
}

.change {
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  &[data-sign='1'] {
    color: var(--colour-success);
  }

  &[data-sign='-1'] {
    color: var(--colour-error);
  }
}

@media print {
  tr:has(.siteButton) {
    background: var(--colour-primary-tint);
  }

  tr:has(.siteButton):not(:has(+ tr .siteButton)) {
    break-after: avoid;
  }

  .siteButton {
    margin-left: -18px;

    svg {
      display: none;
    }
  }
}
