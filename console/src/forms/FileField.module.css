.dropZone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding: var(--space-xl) var(--space-md);
  border: 1px dashed var(--color-borderStrong);
  border-radius: var(--radius-sm);
  overflow-wrap: anywhere;

  &:hover {
    background: var(--color-surface);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--color-text);
  }

  &:has([aria-invalid="true"]) {
    border-color: var(--color-danger);
  }

  > input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
