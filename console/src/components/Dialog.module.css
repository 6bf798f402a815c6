.dialog {
  flex-direction: column;
  width: 38rem;
  max-width: calc(100vw - var(--space-md));
  max-height: calc(94dvh - var(--space-md));
  margin: 6dvh auto auto;
  padding: 0;
  border: 1px solid color-mix(in srgb, var(--color-border), var(--color-borderStrong));
  border-radius: var(--radius-md);
  background: var(--color-background);
  color: inherit;
  animation: enter 140ms ease-out;

  &[open] {
    display: flex;
  }

  &::backdrop {
    background: var(--color-scrim);
    backdrop-filter: blur(2px);
  }
}

.title,
.footer {
  padding: var(--space-md) var(--space-lg);
}

.title {
  border-bottom: var(--hairline);
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: var(--space-lg);
  overflow-y: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-xs);
  border-top: var(--hairline);
}

@keyframes enter {
  from {
    translate: 0 8px;
  }
}
