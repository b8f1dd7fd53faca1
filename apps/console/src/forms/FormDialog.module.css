.content {
  overflow: visible;
}

.scrollArea {
  overflow-y: auto;
  border-radius: inherit;

  /* Keeps the sticky header below the dropdowns. */
  isolation: isolate;

  /* Keeps a focused field clear of the sticky header and buttons. */
  scroll-padding-block: 6rem;
}
