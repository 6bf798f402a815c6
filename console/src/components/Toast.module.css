.region {
  position: fixed;
  inset: var(--space-md) var(--space-md) auto;
  z-index: 2;
  display: flex;
  justify-content: center;
  pointer-events: none;

  > * {
    max-width: 36rem;
    animation: enter 160ms ease-out;
  }
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 -8px;
  }
}
