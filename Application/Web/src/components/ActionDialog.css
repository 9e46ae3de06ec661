.dialog {
  width: 560px;
  max-width: calc(100vw - 24px);
  padding: 24px;
  color: inherit;
  overscroll-behavior: contain;
}

.dialog::backdrop {
  background: var(--scrim);
}

.dialog-buttons {
  justify-content: flex-end;
}
