import {colors} from './theme';

/** A number plate's `ground` and `ink` by its colour, and its `bar` on the dark timeline. */
const PLATE_LOOKS = {
  blue: {ground: '#1546B8', ink: colors.text, bar: '#4D86FF'},
  yellow: {ground: '#F5C518', ink: colors.black, bar: '#F5C518'},
  green: {ground: '#7BDD9A', ink: colors.black, bar: '#7BDD9A'},
  white: {ground: '#F2F4F7', ink: colors.black, bar: '#D5DCE6'},
  black: {ground: '#15181D', ink: colors.text, bar: '#8894A5'},
};

export const plateLook = colour => PLATE_LOOKS[colour] ?? PLATE_LOOKS.white;
