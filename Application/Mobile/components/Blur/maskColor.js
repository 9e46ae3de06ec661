import {colors} from '../../constants/theme';

/** The colour of a track's outline and of its bar on the timeline. */
export function maskColor(track, selected) {
  if (selected) return colors.text;
  return track.keep ? colors.success : colors.accent;
}
