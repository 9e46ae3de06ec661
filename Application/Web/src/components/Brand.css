.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.25;
}

.brand strong {
  font-size: 1.2rem;
  font-weight: 800;
}
