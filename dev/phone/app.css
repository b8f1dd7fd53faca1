.phone-screen {
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
}

/* A FlashList inside `display: none` measures every row as 0 px high and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* On a device, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.date-picker {
  border: none;
  border-radius: 12px;
  padding: 20px;
  color-scheme: light dark;
  font:
    16px system-ui,
    sans-serif;
}

.date-picker::backdrop {
  background: rgb(0 0 0 / 40%);
}

.date-picker label {
  display: grid;
  gap: 12px;
}

.date-picker :is(input, button) {
  min-height: 44px;
  padding: 0 16px;
  font: inherit;
}

.date-picker div {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 16px;
}
