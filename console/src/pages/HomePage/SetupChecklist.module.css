.steps {
  border-top: var(--hairline);

  a {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-sm) var(--space-md);
    border-bottom: var(--hairline);
    text-decoration: none;

    &:hover {
      background: var(--color-surface);
    }

    > :first-child {
      color: var(--tone);
    }
  }
}
