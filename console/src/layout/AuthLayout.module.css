.layout {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-xl);
  max-width: 26rem;
  min-height: 92dvh;
  margin-inline: auto;
  padding: var(--space-xl) var(--space-md);
  --control-height: 2.75rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-size: var(--font-heading);
  font-weight: 700;
}

.heading {
  display: grid;
  gap: var(--space-xs);
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-md);
  padding-top: var(--space-lg);
  border-top: var(--hairline);
  color: var(--color-textMuted);
  font-size: var(--font-detail);
}
