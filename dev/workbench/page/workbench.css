.workbench {
  display: grid;
  grid-template-columns: minmax(0, 24rem) auto minmax(0, 26rem);
  gap: var(--space-lg);
  align-items: start;
  justify-content: center;
  padding: var(--space-md);

  @media (width < 68rem) {
    grid-template-columns: minmax(0, 26rem);
  }
}

iframe {
  width: 406px;
  max-width: 100%;
  height: clamp(600px, 100vh - 2 * var(--space-md), 860px);
  border: 8px solid var(--color-border);
  border-radius: 28px;

  @media (width >= 68rem) {
    position: sticky;
    top: var(--space-md);
  }
}

.logins li {
  display: grid;
  grid-template-columns: 1fr auto;
  padding-block: var(--space-xxxs);
  font-size: var(--font-label);
}

code {
  font: inherit;
  user-select: all;
}

.call,
.message {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-sm);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.message[data-from-customer="true"] {
  margin-inline-start: var(--space-xl);
}

.message[data-from-customer="false"] {
  margin-inline-end: var(--space-xl);
}

.composer {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--space-xs);
}

meter {
  width: 100%;
}
