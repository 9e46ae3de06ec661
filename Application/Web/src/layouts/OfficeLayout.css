/* At the usual text size the sidebar is 260 px wide and folds under 900 px. */
.office {
  display: grid;
  grid-template-columns: 17.33rem minmax(0, 1fr);
  min-height: 100dvh;
}

.office > main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1320px;
  margin-inline: auto;
  padding: 28px 32px 64px;
}

.sidebar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow-y: auto;
  background: var(--card);
  border-right: var(--line);
}

.sidebar-top {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 22px 20px;
}

.sidebar-top .button {
  display: none;
}

.sidebar nav {
  display: grid;
  gap: 2px;
  padding: 4px 12px 16px;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--secondary);
  font-weight: 600;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--raised);
  color: var(--text);
}

.sidebar nav a[aria-current] {
  background: var(--accent-ground);
  color: var(--accent-text);
}

.waiting {
  min-width: 24px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: var(--radius-pill);
  background: var(--accent-fill);
  color: var(--text);
  font-size: 0.8rem;
  text-align: center;
}

.sidebar-account {
  display: grid;
  margin-top: auto;
  padding: 16px 20px 20px;
  border-top: var(--line);
}

.sidebar-account :is(select, button) {
  margin-top: 8px;
}

@media (width < 56.25em) {
  .office {
    display: block;
  }

  .office > main {
    padding: 20px 16px 48px;
  }

  .sidebar {
    height: auto;
    max-height: 100dvh;
    border-right: 0;
    border-bottom: var(--line);
  }

  .sidebar-top {
    padding: 10px 16px;
  }

  .sidebar-top .button {
    display: inline-flex;
  }

  .sidebar[data-unfolded='false'] :is(nav, .sidebar-account) {
    display: none;
  }
}
