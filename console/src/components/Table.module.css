.scroller {
  position: relative;
  /* Leaves room for the highlight of a row, which is wider than the row. */
  margin-inline: calc(-1 * var(--space-xs));
  padding-inline: var(--space-xs);
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  tr {
    position: relative;
    border-bottom: var(--hairline);
  }

  tr:has(.rowLink):hover {
    background: var(--color-surface);
    box-shadow:
      -8px 0 var(--color-surface),
      8px 0 var(--color-surface);
  }

  tbody > tr:last-child {
    border-bottom: 0;
  }

  th {
    padding: var(--space-xs) var(--space-sm);
    text-align: start;
    white-space: nowrap;
  }

  td {
    padding: var(--space-sm);

    > div {
      max-width: 64ch;

      @media (860px <= width < 1280px) {
        max-width: 34ch;
      }
    }
  }

  tr > :first-child {
    padding-left: 0;
  }

  tr > :last-child {
    padding-right: 0;
  }

  td:first-child:not([data-kind]) > div {
    min-width: 18ch;
    max-width: 40ch;

    @media (860px <= width < 1280px) {
      max-width: 28ch;
    }
  }

  [data-kind="number"] {
    text-align: end;
    white-space: nowrap;
  }

  td[data-kind="actions"] {
    width: 0;
    padding-block: 0;

    > div {
      /* Above the row's link. */
      position: relative;
      display: flex;
      justify-content: end;
    }
  }
}

.rowLink {
  font-weight: 500;
  text-decoration: none;

  &::after {
    position: absolute;
    inset: 0;
    content: "";
  }
}

/* In a narrow window each row becomes a block of labelled values. */
@media (width < 860px) {
  .table {
    border-top: var(--hairline);
    table-layout: fixed;

    thead {
      display: none;
    }

    tr {
      display: flex;
      flex-wrap: wrap;
      gap: var(--space-sm) var(--space-lg);
      padding: var(--space-md) 0;
    }

    td {
      min-width: 0;
      padding: 0;
    }

    td[data-kind="number"] {
      text-align: start;
    }

    td:first-child {
      width: 100%;
    }

    td:not(:first-child, [data-kind="actions"]):has(> :not(:empty))::before {
      color: var(--color-textMuted);
      font-size: var(--font-label);
      text-transform: uppercase;
      content: attr(data-header);
    }

    td[data-kind="actions"] {
      align-self: end;
      width: auto;
      margin-left: auto;
    }
  }
}
