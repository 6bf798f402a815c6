.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.saveBar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-xs);
  padding: var(--space-md) 0;
  border-top: var(--hairline);
  background: var(--color-background);

  > small {
    margin-right: auto;
  }
}

/* Keeps a focused field from scrolling to behind the bar. */
html:has(.saveBar) {
  scroll-padding-bottom: 8rem;
}

.searchForm {
  display: grid;
  flex: 1 1 22rem;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: var(--space-xs);
}
