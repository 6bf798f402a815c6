.banner {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-sm);
  padding: var(--space-sm);
  border: 1px solid color-mix(in srgb, var(--tone) 35%, var(--color-background));
  border-radius: var(--radius-sm);
  background: color-mix(in srgb, var(--tone) 7%, var(--color-background));
  font-size: var(--font-detail);

  > svg {
    margin-top: var(--space-xxxs);
    color: var(--tone);
  }
}
