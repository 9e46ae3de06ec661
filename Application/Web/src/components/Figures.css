.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4.3rem, 1fr));
  white-space: nowrap;
  gap: 12px 8px;
}

.figures:has(> :nth-child(5)) {
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
}

.figures dd {
  font-size: 1.6rem;
  font-weight: 800;
}
