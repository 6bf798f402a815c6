.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  gap: var(--space-md);

  /* Keeps a row's selects aligned when a heading wraps. */
  > div {
    display: grid;
    grid-row: span 3;
    grid-template: subgrid / minmax(0, 1fr);
  }

  label {
    align-self: end;
  }
}
