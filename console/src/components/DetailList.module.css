.list {
  font-size: var(--font-detail);

  > div {
    display: grid;
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
    gap: var(--space-md);
    padding: var(--space-xs) 0;
    border-top: var(--hairline);
  }
}
