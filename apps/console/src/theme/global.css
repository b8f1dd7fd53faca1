body {
  background: var(--colour-card);
  overflow-wrap: break-word;
}

a:focus-visible,
button:focus-visible,
[tabindex='0']:focus-visible {
  outline: 2px solid var(--focus-colour, var(--colour-primary));
  outline-offset: 2px;
}

.mantine-Button-root {
  --button-height-md: 2.75rem;
  --button-padding-x-md: 1rem;
}

.mantine-Input-wrapper {
  --input-height-md: 2.75rem;
}

.mantine-Select-input {
  text-overflow: ellipsis;
}

.mantine-MultiSelect-input {
  align-content: center;
}

.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-Modal-title {
  min-width: 0;
  color: var(--colour-primary);
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.3;
}

/* iOS zooms the page when a focused field's text is under 16 px. */
@media (pointer: coarse) {
  input,
  textarea,
  select {
    font-size: 1rem;
  }
}
