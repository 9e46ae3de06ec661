.tasks {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;
}

.task-count {
  font-size: 2.9rem;
  font-weight: 800;
  line-height: 1.25;
}
