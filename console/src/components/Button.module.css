.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-height: var(--control-height);
  padding: 0 var(--space-sm);
  border: 1px solid transparent;
  border-radius: var(--radius-sm);
  background: none;
  font-size: var(--font-detail);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: background-color 120ms;

  &[data-variant="secondary"] {
    border-color: var(--color-border);
    background: var(--color-surface);
    color: var(--color-text);
  }

  &[data-variant="ghost"] {
    color: var(--color-textMuted);
  }

  &:hover {
    background: var(--color-surfacePressed);
    color: var(--color-text);
  }

  &[data-variant="primary"] {
    background: var(--color-reversed);
    color: var(--color-onFill);

    &:hover {
      background: var(--color-reversedPressed);
    }
  }

  &[data-variant="danger"] {
    background: var(--color-danger);
    color: var(--color-onFill);
  }

  &[data-icon-only] {
    width: var(--control-height);
    padding: 0;
  }

  &:active {
    opacity: 0.8;
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
}

.spinner {
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
