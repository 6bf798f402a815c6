.day {
  display: grid;
  grid-template-areas: "name actions" "periods periods";
  align-items: start;
  padding: var(--space-xs) 0;
  border-top: var(--hairline);
  font-size: var(--font-detail);

  > strong {
    line-height: var(--control-height);
  }

  @media (width >= 640px) {
    grid-template: "name periods actions" / 7rem 1fr auto;
  }
}

.periods {
  display: grid;
  grid-area: periods;
  align-content: center;
  gap: var(--space-xs);
  min-height: var(--control-height);
}

.actions {
  display: flex;
  grid-area: actions;
  justify-content: end;
}
