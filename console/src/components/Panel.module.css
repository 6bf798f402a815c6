.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: var(--space-md);
  border: var(--hairline);
  border-radius: var(--radius-md);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xxs) var(--space-md);
  font-size: var(--font-detail);

  > h3 {
    margin-right: auto;
  }
}
