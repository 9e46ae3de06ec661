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
  flex: 1;
  padding: 0 10px;
}

.period .button {
  align-self: end;
}
