.spot-summary {
  display: flex;
  align-items: center;
  gap: 14px;
  max-width: 440px;
}

.spot-summary img {
  flex: none;
  width: 96px;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-small);
  background: var(--raised);
  object-fit: cover;
}

.spot-summary p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
