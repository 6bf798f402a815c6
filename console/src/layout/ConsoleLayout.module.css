.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);

  @media (width >= 1100px) {
    grid-template-columns: 15rem minmax(0, 1fr);
  }
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 100%;
  max-width: 84rem;
  margin-inline: auto;
  padding: var(--space-lg) var(--space-md) var(--space-xxxl);

  @media (width >= 1100px) {
    padding: var(--space-xl) var(--space-xl) var(--space-xxxl);
  }
}

.skipLink {
  position: fixed;
  top: var(--space-xs);
  left: var(--space-xs);
  z-index: 3;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--color-reversed);
  color: var(--color-onFill);

  &:not(:focus) {
    clip-path: inset(50%);
  }
}
