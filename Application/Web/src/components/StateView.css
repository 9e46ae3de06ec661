.state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  min-height: 240px;
  text-align: center;
}

.state > svg {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  padding: 17px;
  border-radius: 50%;
  background: var(--tone-ground);
  color: var(--tone);
  overflow: visible;
}

.state > .button {
  margin-top: 12px;
}

.spinner {
  width: 28px;
  height: 28px;
  border: 3px solid var(--border);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
