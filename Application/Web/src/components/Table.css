.table {
  width: 100%;
  overflow: hidden;
  border: var(--line);
  border-radius: var(--radius-card);
  border-spacing: 0;
  background: var(--card);
}

.table th {
  padding: 12px 16px;
  background: var(--raised);
  text-align: left;
  white-space: nowrap;
}

.table td {
  padding: 12px 16px;
  border-top: var(--line);
}

.table .badge {
  white-space: nowrap;
}

.table tbody tr:hover {
  background: var(--raised);
}

/* Too narrow for columns: each row becomes a card of labelled lines. */
@media (width < 44em) {
  .table thead,
  .table td:empty {
    display: none;
  }

  .table tbody tr {
    display: grid;
    gap: 6px;
    padding: 14px 16px;
  }

  .table tbody tr + tr {
    border-top: var(--line);
  }

  .table td {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 16px;
    padding: 0;
    border: 0;
    word-break: keep-all;
  }

  .table td + td::before {
    flex: none;
    color: var(--secondary);
    content: attr(data-heading);
    font-size: 0.87rem;
  }
}
