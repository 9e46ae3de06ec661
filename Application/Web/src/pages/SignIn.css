.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  justify-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px;
}

.sign-in form {
  width: 100%;
  padding: 28px;
}
