.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;

  /* A legend takes no part in its fieldset's flex layout. */
  > legend {
    margin-bottom: var(--space-xs);
  }
}

.label {
  font-size: var(--font-detail);
  font-weight: 500;
}

.message {
  font-size: var(--font-label);

  &:empty {
    display: none;
  }

  &[role="alert"] {
    color: var(--color-danger);
  }
}
