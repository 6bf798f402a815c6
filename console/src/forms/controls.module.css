.input {
  min-width: 0;
  max-width: 100%;
  min-height: var(--control-height);
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  font-size: var(--font-detail);
  text-overflow: ellipsis;

  &:is(textarea) {
    padding-block: var(--space-xs);
    resize: vertical;
  }

  &::placeholder {
    color: var(--color-textMuted);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid="true"] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

.search,
.select {
  display: grid;
  align-items: center;
  min-width: 0;

  > * {
    grid-area: 1 / 1;
  }

  > svg {
    margin-inline: var(--space-sm);
    color: var(--color-textMuted);
    pointer-events: none;
  }
}

.search > input {
  padding-left: 2.25rem;
}

.select {
  > select {
    width: 100%;
    padding-right: 2.25rem;
    appearance: none;
    cursor: pointer;
  }

  > svg {
    justify-self: end;
  }
}

.checkbox {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-sm);
  font-size: var(--font-detail);
  font-weight: 500;
  cursor: pointer;

  > input {
    width: var(--space-md);
    height: var(--space-md);
    margin-top: var(--space-xxxs);
  }

  small {
    font-size: var(--font-label);
  }
}

.segments {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  padding: var(--space-xxxs);
  border: var(--hairline);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  font-size: var(--font-detail);

  > label {
    position: relative;
    display: grid;
    place-items: center;
    min-height: calc(var(--control-height) - 6px);
    padding: 0 var(--space-sm);
    border-radius: var(--space-xxxs);
    color: var(--color-textMuted);

    &:hover {
      color: var(--color-text);
    }

    &:has(:checked) {
      background: var(--color-reversed);
      color: var(--color-onFill);
    }
  }

  input {
    position: absolute;
    width: 100%;
    height: 100%;
    appearance: none;
    cursor: pointer;
  }
}
