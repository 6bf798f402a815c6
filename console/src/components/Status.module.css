.status {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  white-space: nowrap;

  &::before {
    width: var(--space-xs);
    height: var(--space-xs);
    border-radius: 50%;
    background: var(--tone);
    content: "";
  }

  &[data-tone="muted"] {
    color: var(--tone);

    &::before {
      background: none;
      box-shadow: inset 0 0 0 1px var(--tone);
    }
  }
}
