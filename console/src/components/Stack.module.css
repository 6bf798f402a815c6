.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
  min-width: 0;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);

  > * {
    flex: 1 1 var(--min-width);
    min-width: 0;
  }
}
