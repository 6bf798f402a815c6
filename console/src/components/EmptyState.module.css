.emptyState {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding: var(--space-xxl) var(--space-md);
  border: 1px dashed var(--color-border);
  border-radius: var(--radius-md);
  text-align: center;

  > p {
    display: grid;
    gap: var(--space-xxs);
    max-width: 56ch;
    text-wrap: balance;
  }
}
