.chart {
  width: 100%;
  font-size: var(--font-label);

  :focus:not(:focus-visible) {
    outline: none;
  }
}
