.spot-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
  max-width: 30rem;
}

.spot-summary > div {
  flex: 1 1 8rem;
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
