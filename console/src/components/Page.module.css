.page,
.section,
.heading,
.splitContent {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.page {
  gap: var(--space-xl);
}

.header,
.sectionHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-md);
}

.heading {
  gap: var(--space-xs);
}

.parent {
  display: flex;
  align-items: center;
  align-self: start;
  gap: var(--space-xs);
  min-height: var(--space-lg);
  color: var(--color-textMuted);
  font-size: var(--font-detail);
  text-decoration: none;

  &:hover {
    color: var(--color-text);
  }
}

.section {
  gap: var(--space-sm);
}

.splitSection {
  display: grid;
  gap: var(--space-lg) var(--space-xxl);
  padding-top: var(--space-xl);
  border-top: var(--hairline);

  @media (width >= 1100px) {
    grid-template-columns: 17rem minmax(0, 42rem);
  }
}

.splitContent {
  gap: var(--space-lg);
}
