import {ALERT_GROWTH} from '@kerbsight/engine/live/alert.js';
import {colors} from '../../constants/theme';

const NOTICEABLE_GROWTH = ALERT_GROWTH / 2;

/** A name and a colour for the lead's growth, in shares a second; null stands for no lead. */
export default function approachOf(growth) {
  if (growth === null) return {name: 'none', color: colors.secondary};
  if (growth > ALERT_GROWTH) return {name: 'fast', color: colors.danger};
  if (growth > NOTICEABLE_GROWTH) return {name: 'closing', color: colors.warning};
  return {name: growth < -NOTICEABLE_GROWTH ? 'leaving' : 'steady', color: colors.success};
}
