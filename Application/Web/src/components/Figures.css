.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(64px, 1fr));
  white-space: nowrap;
  gap: 12px 8px;
}

.figures:has(> :nth-child(5)) {
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
}

.figures dd {
  font-size: 1.6rem;
  font-weight: 800;
}
