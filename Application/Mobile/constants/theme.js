import {moderateScale} from 'react-native-size-matters';

// Tablets and desktop windows get a large phone's sizes, not ever larger ones.
const size = value => Math.round(Math.min(moderateScale(value, 0.3), value * 1.08));

export const colors = {
  ground: '#010914',
  card: '#0A1424',
  raised: '#12213A',
  border: '#1A2D45',
  text: '#FFFFFF',
  secondary: '#9FB1C7',
  accent: '#2F8CFF',
  // Fills that carry white text are darker, for a contrast of 4.5.
  accentFill: '#1B6FDB',
  dangerFill: '#D12F3F',
  danger: '#FF6470',
  warning: '#FFC24B',
  success: '#3DDC97',
  black: '#000000',
  scrim: 'rgba(1, 9, 20, 0.72)',
};

/** A text colour and the ground it sits on, for each state. */
export const tones = {
  neutral: {color: colors.secondary, ground: colors.raised},
  accent: {color: '#6CB0FF', ground: '#0B2547'},
  danger: {color: colors.danger, ground: '#30121D'},
  warning: {color: colors.warning, ground: '#2B2415'},
  success: {color: colors.success, ground: '#0A2B27'},
};

export const space = {xs: 4, sm: 8, md: size(12), lg: size(16), xl: size(24)};

export const radius = {sm: 8, md: 12, lg: 16, pill: 999};

/** The least size of a touch target, in dp. */
export const target = {normal: 44, driving: 64};

/** The window height, in dp, from which a screen has room to spare. */
export const TALL_PHONE = 760;

export const type = {
  display: {fontSize: size(44), fontWeight: '800'},
  title: {fontSize: size(24), fontWeight: '800'},
  heading: {fontSize: size(17), fontWeight: '700'},
  label: {fontSize: size(15), fontWeight: '600'},
  body: {fontSize: size(15), lineHeight: size(22)},
  caption: {fontSize: size(13), lineHeight: size(18)},
  kicker: {fontSize: size(11), fontWeight: '700', letterSpacing: 1.6, textTransform: 'uppercase'},
};

/** How far text follows the system's text size. Sizes that are large already grow less. */
export const textScale = {
  most: 2,
  compact: 1.3,
  byVariant: {display: 1.3, title: 1.5, heading: 1.8, kicker: 1.6},
};

export const surface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radius.lg,
  borderWidth: 1,
};
