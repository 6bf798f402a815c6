.grid {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-md);

  > div {
    flex: 1 0 8.75rem;
    padding: var(--space-md);
    /* Draws the inner hairlines however the cells wrap. */
    box-shadow:
      1px 1px 0 var(--color-border),
      0 1px 0 var(--color-border);
  }

  /* Six cells make two rows of three. */
  @media (640px <= width < 1240px) {
    &:has(> :nth-child(6)) > div {
      flex-basis: 30%;
    }
  }
}

.value {
  display: block;
  margin-top: var(--space-xxs);
  font-size: var(--font-title);
  font-weight: 700;
  letter-spacing: -0.02em;
  white-space: nowrap;
}
