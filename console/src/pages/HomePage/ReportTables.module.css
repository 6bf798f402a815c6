.volume {
  display: flex;
  width: clamp(5rem, 12vw, 14rem);
  height: var(--space-xs);
}

.answered {
  background: var(--color-text);
}

.missed {
  background: var(--color-danger);
}
