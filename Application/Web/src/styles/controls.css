button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.button,
.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 16px;
  border: var(--line);
  border-radius: var(--radius-control);
  background: var(--raised);
  color: var(--text);
  font-weight: 600;
  text-align: center;
  overflow-wrap: normal;
}
:is(.button, .pill):hover {
  border-color: var(--secondary);
  text-decoration: none;
}
:is(.button, .pill):active {
  filter: brightness(0.85);
}

.button:disabled {
  opacity: 0.45;
  pointer-events: none;
}

.button.square {
  min-width: 44px;
  padding: 0 10px;
}

.button.danger {
  color: var(--danger);
}

.button.filled {
  background: var(--accent-fill);
  color: var(--text);
}

.button.filled.danger {
  background: var(--danger-fill);
}

.pill {
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--secondary);
}

.pill[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent-ground);
  color: var(--accent-text);
}

.input {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: var(--line);
  border-radius: var(--radius-control);
  background: var(--ground);
}

textarea.input {
  min-height: 68px;
  field-sizing: content;
  resize: vertical;
}

.input::placeholder {
  color: var(--secondary);
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
}

.field {
  display: grid;
  flex: 1 1 130px;
  align-content: start;
  align-self: start;
  gap: 6px;
  min-width: 0;
}

.field > label,
legend {
  padding: 0;
  color: var(--secondary);
  font-size: 0.87rem;
  font-weight: 600;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  cursor: pointer;
}

.choice:hover,
.choice:has(:checked) {
  background: var(--raised);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.search {
  display: flex;
  flex: 0 1 27rem;
  gap: 8px;
}
