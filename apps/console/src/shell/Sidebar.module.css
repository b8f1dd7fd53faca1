/* Where the window is too low, this scrolls and the account's entries stay in view. */
.navigation {
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-color: var(--colour-on-primary) transparent;
  scrollbar-width: thin;
}

.entry {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 2.75rem;
  padding: 0 12px;
  overflow-wrap: anywhere;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: inherit;
  text-decoration: none;
  cursor: pointer;

  &:hover,
  &:global(.pending) {
    background: var(--colour-primary-dark);
  }

  &[aria-current='page'] {
    background: var(--colour-surface);
    color: var(--colour-primary);
    font-weight: 600;
  }
}

.groupLabel {
  padding: 20px 12px 4px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.account {
  padding-top: 8px;
  border-top: 1px solid rgb(255 255 255 / 25%);
}

.dropdown {
  --focus-colour: var(--colour-primary);
}

@media (pointer: fine) and (width >= 62em) and (height < 52em) {
  .entry {
    min-height: 2.25rem;
  }
}
