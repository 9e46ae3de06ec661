.workbench {
  align-items: flex-start;
  background: #14181f;
  box-sizing: border-box;
  color: #dfe6ef;
  color-scheme: dark;
  display: flex;
  font:
    13px system-ui,
    sans-serif;
  gap: 28px;
  justify-content: safe center;
  overflow: auto;
  padding: 16px;
  width: 100%;
}
.workbench iframe {
  background: #010914;
  border: 8px solid #2b323d;
  border-radius: 28px;
  flex: none;
}
.workbench aside {
  columns: 260px;
  flex: 0 1 820px;
  min-width: 260px;
}
.workbench fieldset {
  border: 1px solid #2b323d;
  border-radius: 10px;
  break-inside: avoid;
  display: grid;
  gap: 7px;
  margin: 0 0 12px;
  min-width: 0;
  padding: 8px 12px 12px;
}
.workbench legend {
  color: #9fb1c7;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1px;
  padding: 0 6px;
  text-transform: uppercase;
}
.workbench label {
  align-items: center;
  display: flex;
  gap: 8px;
  justify-content: space-between;
}
.workbench select,
.workbench button,
.workbench input:not([type='checkbox']) {
  background: #222934;
  border: 1px solid #394250;
  border-radius: 6px;
  color: inherit;
  font: inherit;
  padding: 4px 8px;
}
.workbench label > select,
.workbench label > input {
  max-width: 150px;
  min-width: 0;
}
.workbench input[type='number'] {
  width: 70px;
}
.workbench p {
  color: #9fb1c7;
  margin: 4px 0;
  max-height: 5em;
  overflow: hidden;
  overflow-wrap: anywhere;
}
