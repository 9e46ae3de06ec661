export const FONT = ['Roboto', 'system-ui'];

/** The app's navy, stretched into the tones that a street map needs. */
export const palette = {
  ground: '#010914',
  land: '#0E1A2D',
  water: '#04294A',
  green: '#0F2F30',
  site: '#111F35',
  sand: '#22293A',
  building: '#14233A',
  path: '#1B2C46',
  street: '#263B5B',
  avenue: '#36527D',
  motorway: '#476A9F',
  label: '#9FB1C7',
  brightLabel: '#D5E0EE',
  waterLabel: '#6CA3D9',
  greenLabel: '#6FB59B',
  text: '#FFFFFF',
  accent: '#2F8CFF',
  accentFill: '#1B6FDB',
};

/** A pin's fill and its letter's colour. */
export const PIN_TONES = {
  free: {fill: '#3DDC97', ink: palette.ground},
  closed: {fill: palette.label, ink: palette.ground},
  unknown: {fill: '#6CB0FF', ink: palette.ground},
  new: {fill: '#FFC24B', ink: palette.ground},
};
