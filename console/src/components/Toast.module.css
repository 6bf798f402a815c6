.region {
  position: fixed;
  inset: var(--space-md) var(--space-md) auto;
  z-index: 2;
  display: flex;
  justify-content: center;
  pointer-events: none;

  /* Clear of the outage banner. In a narrow window it would cover the save button there. */
  @media (width >= 1100px) {
    inset-block: auto var(--space-md);
  }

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
