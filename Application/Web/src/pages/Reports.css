.report blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--border);
}

.report .table {
  table-layout: fixed;
  border-radius: var(--radius-control);
}

.period {
  padding: 12px;
  border: var(--line);
  border-radius: var(--radius-control);
}

.period .pill {
  flex: 0 0 3.6rem;
  padding: 0;
}

.period .button {
  align-self: end;
}
