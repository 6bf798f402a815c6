.panels {
  display: grid;
  gap: var(--space-md);

  @media (width >= 1100px) {
    grid-template-columns: repeat(3, minmax(0, 1fr));

    > :last-child {
      grid-column: span 2;
    }
  }
}

.emptyMessage {
  margin: auto;
  padding-bottom: var(--space-md);
}

.callers,
.sockets {
  display: grid;
  gap: var(--space-sm) var(--space-md);
  max-height: 17rem;
  overflow-y: auto;
  font-size: var(--font-detail);

  > li {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-width: 0;
  }

  small {
    font-size: var(--font-label);
  }
}

.sockets {
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 45%), 1fr));

  > li::before {
    box-sizing: border-box;
    flex: none;
    width: var(--space-lg);
    height: var(--space-lg);
    padding: 3px;
    border: 2px solid var(--tone);
    border-radius: 50%;
    content: "";
  }

  > [data-presence="busy"]::before {
    background: var(--tone) content-box;
  }

  > [data-tone="muted"] {
    color: var(--tone);

    &::before {
      border: 1px dashed var(--color-borderStrong);
    }
  }
}
