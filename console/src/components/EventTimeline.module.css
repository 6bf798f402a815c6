.timeline > li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-md);

  > time {
    color: var(--color-textMuted);
    font-size: var(--font-label);
    line-height: 1.75;
  }

  /* The line from this event's dot to the next one's. */
  &:not(:last-child) > .event::before {
    position: absolute;
    inset: 1.25rem auto 0 3.5px;
    border-left: var(--hairline);
    content: "";
  }
}

.event {
  position: relative;
  padding: 0 0 var(--space-md) var(--space-md);

  > :first-child {
    margin-left: calc(-1 * var(--space-md));
    color: var(--color-text);
  }
}

.source {
  color: var(--color-textMuted);

  &:not(:empty)::before {
    content: "· ";
  }
}
