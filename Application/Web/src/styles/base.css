* {
  box-sizing: border-box;
}

html {
  font:
    93.75% / 1.45 system-ui,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul,
dl,
dd,
figure,
blockquote {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.6rem;
  font-weight: 800;
  line-height: 1.25;
}

h2 {
  font-size: 1.13rem;
  font-weight: 700;
}

ul {
  list-style: none;
}

a {
  color: var(--accent-text);
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

kbd {
  min-width: 20px;
  padding: 0 5px;
  border: 1px solid;
  border-radius: 5px;
  font: inherit;
  font-size: 0.73rem;
  text-align: center;
}

.kicker,
th {
  color: var(--secondary);
  font-size: 0.73rem;
  font-weight: 700;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

.caption {
  color: var(--secondary);
  font-size: 0.87rem;
}

.muted {
  color: var(--secondary);
}

.toned {
  color: var(--tone);
}

.written {
  white-space: pre-line;
}

.unbroken {
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.stack.close {
  gap: 10px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row.apart {
  justify-content: space-between;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}

.card {
  padding: 20px;
  border: var(--line);
  border-radius: var(--radius-card);
  background: var(--card);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  background: var(--tone-ground);
  color: var(--tone);
  font-size: 0.8rem;
  font-weight: 600;
  overflow-wrap: normal;
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-ground);
  color: var(--tone);
}

.banner.floating {
  position: fixed;
  right: 16px;
  bottom: 16px;
  z-index: 3;
  max-width: min(480px, 100vw - 32px);
  border: 1px solid;
  pointer-events: none;
}

@media (width < 69em) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (pointer: coarse), (width < 44em) {
  kbd {
    display: none;
  }
}
