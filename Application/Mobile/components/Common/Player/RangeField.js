import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, target, tones} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';
import AppText from '../AppText';
import TimeHandle from './TimeHandle';

const GRIP = 14;
// Each grip's touch area lies mostly outside the range, so that a short range has two.
const OUTSIDE = 30;

/**
 * Two trim handles over `min`–`max` seconds. `value` is {fromSec, toSec}; `onChange` also gets the
 * moment that moved, to show it in the player.
 */
export default function RangeField({label, value, min = 0, max, shortestSec = 0.2, onChange}) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const dpPerSec = Math.max(0, width - 2 * GRIP) / (max - min);
  const [left, right] = [value.fromSec, value.toSec].map(sec => GRIP + (sec - min) * dpPerSec);
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <View style={styles.head}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" numeric>
          {formatMoment(value.fromSec - min)} – {formatMoment(value.toSec - min)}
        </AppText>
      </View>
      <View style={styles.rail} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View style={[styles.range, {left: left - GRIP, width: right - left + 2 * GRIP}]} />
        <TimeHandle
          label={t('common.player.start')}
          sec={value.fromSec}
          min={min}
          max={Math.max(min, value.toSec - shortestSec)}
          x={left - OUTSIDE}
          dpPerSec={dpPerSec}
          onChange={fromSec => onChange({...value, fromSec}, fromSec)}>
          <View style={styles.notch} />
        </TimeHandle>
        <TimeHandle
          label={t('common.player.end')}
          sec={value.toSec}
          min={Math.min(max, value.fromSec + shortestSec)}
          max={max}
          x={right + OUTSIDE - target.normal}
          dpPerSec={dpPerSec}
          onChange={toSec => onChange({...value, toSec}, toSec)}>
          <View style={styles.notch} />
        </TimeHandle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.sm},
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  rail: {backgroundColor: colors.raised, borderRadius: radius.sm, height: target.normal},
  range: {
    backgroundColor: tones.accent.ground,
    borderColor: colors.accent,
    borderLeftWidth: GRIP,
    borderRadius: radius.sm,
    borderRightWidth: GRIP,
    borderWidth: 2,
    height: '100%',
    position: 'absolute',
  },
  notch: {backgroundColor: colors.text, borderRadius: 1, height: 16, marginTop: 14, width: 2},
});
