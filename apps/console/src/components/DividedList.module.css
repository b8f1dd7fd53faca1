.list {
  margin: 0;
  padding: 0;
  list-style: none;

  > li {
    padding-block: 10px;
    border-top: 1px solid var(--colour-border);
    overflow-wrap: anywhere;

    &:last-child {
      padding-bottom: 0;
    }
  }
}
