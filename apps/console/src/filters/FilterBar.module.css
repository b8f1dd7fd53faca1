.bar,
.selects {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

/* They move to the next row together. */
.selects {
  flex: auto;
}

.select {
  flex: auto;
  width: 9.5rem;
  max-width: 17rem;

  input {
    padding-inline: 12px 34px;
    text-overflow: ellipsis;

    &::placeholder {
      color: var(--colour-text);
    }
  }
}

.select:has(.activeInput) {
  flex-basis: auto;
  width: 16rem;
}

.activeInput {
  border-color: var(--colour-primary);
  background: var(--colour-primary-tint);
  color: var(--colour-primary);
  font-weight: 600;
}

.segments > button {
  flex: auto;
  padding-inline: 12px;

  &:not(:first-child) {
    margin-left: -1px;
  }
}

@media (width < 36em) {
  .select {
    flex-basis: calc(50% - 5px);
    max-width: none;
  }

  .segments {
    width: 100%;

    > button {
      padding-inline: 2px;
      font-size: var(--mantine-font-size-sm);
    }
  }
}
