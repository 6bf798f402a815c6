.player {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-sm);
  min-width: 14rem;

  > small {
    min-width: 6ch;
    white-space: nowrap;
  }

  > input {
    flex: 1;
    min-width: 0;
    height: var(--space-lg);
    background:
      linear-gradient(var(--color-text) 0 0) left no-repeat,
      linear-gradient(var(--color-borderStrong) 0 0) left no-repeat;
    appearance: none;
    cursor: pointer;

    &::-webkit-slider-thumb {
      width: var(--space-sm);
      height: var(--space-sm);
      border-radius: 50%;
      background: var(--color-text);
      appearance: none;
    }

    &::-moz-range-thumb {
      border: 0;
      background: var(--color-text);
    }
  }
}
