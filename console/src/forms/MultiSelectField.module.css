.options {
  max-height: 15rem;
  overflow-y: auto;
  border: var(--hairline);
  border-radius: var(--radius-sm);

  > * {
    padding: var(--space-xs) var(--space-sm);
  }

  > label:hover {
    background: var(--color-surface);
  }
}
