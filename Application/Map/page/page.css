html {
  background: #0e1a2d;
  color: #9fb1c7;
  font:
    13px/1.35 Roboto,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-user-select: none;
  user-select: none;
}

#map {
  position: fixed;
  inset: 0;
}

#notice,
#credit {
  position: fixed;
  left: 0;
  background: #010914;
  pointer-events: none;
}

#credit {
  bottom: 0;
  padding: 2px 8px 2px 12px;
  border-top-right-radius: 8px;
  font-size: 10px;
}

#notice {
  bottom: 28px;
  max-width: calc(100% - 110px);
  margin-left: 12px;
  padding: 6px 12px;
  border: 1px solid #1a2d45;
  border-radius: 12px;
}

#position {
  width: 13px;
  height: 13px;
  border: 2.5px solid #fff;
  border-radius: 50%;
  background: #2f8cff;
  box-shadow: 0 0 0 11px rgb(47 140 255 / 22%);
  pointer-events: none;
}

.maplibregl-ctrl-group {
  filter: invert(0.92);
}
