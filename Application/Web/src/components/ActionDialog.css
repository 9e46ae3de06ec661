.dialog {
  width: 560px;
  max-width: calc(100vw - 24px);
  padding: 24px 24px 0;
  scroll-padding-bottom: 96px;
  color: inherit;
  overscroll-behavior: contain;
}

.dialog::backdrop {
  background: var(--scrim);
}

.dialog-buttons {
  position: sticky;
  bottom: 0;
  justify-content: flex-end;
  margin-inline: -24px;
  padding: 16px 24px;
  border-top: var(--line);
  background: var(--card);
}
