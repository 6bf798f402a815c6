.sidebar {
  display: flex;
  flex-direction: column;
}

.identity,
.account {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
}

.account {
  border-top: var(--hairline);
  font-size: var(--font-detail);
}

.navigation {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--space-md);
  padding: var(--space-sm);
  overflow-y: auto;

  p {
    padding: var(--space-xs) var(--space-sm);
  }

  a {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--control-height);
    padding: 0 var(--space-sm);
    border-radius: var(--radius-sm);
    text-decoration: none;

    &:hover {
      background: var(--color-surface);
    }

    &:not([aria-current]) > svg {
      color: var(--color-textMuted);
    }

    &[aria-current] {
      background: var(--color-surfacePressed);
      font-weight: 700;
    }
  }
}

@media (width >= 1100px) {
  .sidebar {
    position: sticky;
    top: 0;
    height: 100dvh;
    border-right: var(--hairline);
  }

  .identity {
    padding-top: var(--space-xl);
  }

  .menuButton {
    display: none;
  }
}

@media (width < 1100px) {
  .sidebar {
    border-bottom: var(--hairline);
  }

  .identity {
    padding-left: var(--space-md);
  }

  .sidebar[data-expanded="false"] > :is(.navigation, .account) {
    display: none;
  }
}
