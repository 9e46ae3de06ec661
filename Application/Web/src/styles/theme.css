/* The app's theme, value for value. */
:root {
  --ground: #010914;
  --card: #0a1424;
  --raised: #12213a;
  --border: #1a2d45;
  --text: #ffffff;
  --secondary: #9fb1c7;
  --scrim: rgb(1 9 20 / 72%);

  --accent: #2f8cff;
  --accent-fill: #1b6fdb;
  --accent-text: #6cb0ff;
  --accent-ground: #0b2547;
  --danger: #ff6470;
  --danger-fill: #d12f3f;
  --danger-ground: #30121d;
  --warning: #ffc24b;
  --warning-ground: #2b2415;
  --success: #3ddc97;
  --success-ground: #0a2b27;

  --line: 1px solid var(--border);
  --radius-card: 16px;
  --radius-control: 12px;
  --radius-small: 8px;
  --radius-pill: 999px;
}

/* A tone colours a badge, a banner or an icon. */
.neutral {
  --tone: var(--secondary);
  --tone-ground: var(--raised);
}

.accent {
  --tone: var(--accent-text);
  --tone-ground: var(--accent-ground);
}

.danger {
  --tone: var(--danger);
  --tone-ground: var(--danger-ground);
}

.warning {
  --tone: var(--warning);
  --tone-ground: var(--warning-ground);
}

.success {
  --tone: var(--success);
  --tone-ground: var(--success-ground);
}
