.photo {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: var(--radius-control);
  background: var(--ground);
  object-fit: contain;
  cursor: zoom-in;
}

.thumbs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.8rem, 1fr));
  gap: 8px;
}

.thumbs button {
  position: relative;
  padding: 0;
  overflow: hidden;
  border: 2px solid var(--border);
  border-radius: var(--radius-small);
  background: var(--raised);
}

.thumbs button[aria-pressed='true'] {
  border-color: var(--accent);
}

.thumbs img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

.thumbs .badge {
  position: absolute;
  inset: auto 0 0;
  justify-content: center;
  padding: 0;
  border-radius: 0;
}

.details {
  display: grid;
  grid-template-columns: minmax(6.4rem, 1fr) 3fr;
  align-items: baseline;
  gap: 10px 16px;
}

@media (width < 44em) {
  .details {
    display: block;
  }

  .details dd + dt {
    margin-top: 10px;
  }
}

.check {
  display: flex;
  align-items: center;
  gap: 10px;
}

.check > :last-child {
  flex: none;
  margin-left: auto;
}

.map {
  display: block;
  width: 100%;
  height: 250px;
  border: var(--line);
  border-radius: var(--radius-control);
  background: var(--ground);
}
