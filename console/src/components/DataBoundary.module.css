.skeleton {
  display: grid;
  gap: var(--space-xs);
  /* The delay keeps a quick response from flashing it. */
  animation: pulse 0.9s 0.15s ease-in-out infinite alternate backwards;

  > div {
    height: var(--space-xxl);
    border-radius: var(--radius-sm);
    background: var(--color-surface);
  }
}

@keyframes pulse {
  from {
    opacity: 0;
  }
}
