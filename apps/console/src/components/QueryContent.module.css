/* The delay keeps a fast reply from flickering. */
.content[aria-busy='true'] {
  opacity: 0.5;
  transition: opacity 150ms 200ms;
}
