import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, target, tones} from '../../../constants/theme';
import {formatMoment} from '../../../tools/format';
import AppText from '../AppText';
import TimeHandle from './TimeHandle';
import {usePlayhead} from './usePlayback';

const GRIP = 14;
// Each grip's touch area lies mostly outside the range, so that a short range has two.
const OUTSIDE = 30;

const signedMoment = sec => (sec <= -0.05 ? '−' : '') + formatMoment(Math.abs(sec));

function Needle({playback, xOf}) {
  return <View style={[styles.needle, {left: xOf(usePlayhead(playback)) - 1}]} />;
}

/**
 * Two trim handles that set `value` within `limits`, and show the moment that they are on in
 * `playback`. `marked` is a span to point out; all three are {fromSec, toSec}. Times are counted
 * from `originSec`, and `children` fill the rail.
 */
export default function RangeField({
  label,
  value,
  limits: {fromSec: min, toSec: max},
  marked,
  originSec = min,
  shortestSec = 0.2,
  playback,
  onChange,
  children,
}) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const dpPerSec = Math.max(0, width - 2 * GRIP) / (max - min);
  const xOf = sec => GRIP + (sec - min) * dpPerSec;
  const [left, right] = [value.fromSec, value.toSec].map(xOf);
  const mover = end => sec => {
    onChange({fromSec: value.fromSec, toSec: value.toSec, [end]: sec});
    playback.show(sec);
  };
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <View style={styles.head}>
        <AppText variant="label" numeric>
          {label}
        </AppText>
        <AppText variant="caption" numeric>
          {signedMoment(value.fromSec - originSec)} – {signedMoment(value.toSec - originSec)}
        </AppText>
      </View>
      <View style={styles.rail} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.film}>{children}</View>
        <View style={[styles.cutOff, {left: GRIP, width: left - GRIP}]} />
        <View style={[styles.cutOff, {left: right, right: GRIP}]} />
        {marked && (
          <View
            style={[
              styles.marked,
              {left: xOf(marked.fromSec), width: (marked.toSec - marked.fromSec) * dpPerSec},
            ]}
          />
        )}
        <Needle playback={playback} xOf={xOf} />
        <View style={[styles.range, {left: left - GRIP, width: right - left + 2 * GRIP}]} />
        <TimeHandle
          label={t('common.player.start')}
          sec={value.fromSec}
          text={signedMoment(value.fromSec - originSec)}
          min={min}
          max={Math.max(min, value.toSec - shortestSec)}
          x={left - OUTSIDE}
          dpPerSec={dpPerSec}
          onChange={mover('fromSec')}>
          <View style={styles.notch} />
        </TimeHandle>
        <TimeHandle
          label={t('common.player.end')}
          sec={value.toSec}
          text={signedMoment(value.toSec - originSec)}
          min={Math.min(max, value.fromSec + shortestSec)}
          max={max}
          x={right + OUTSIDE - target.normal}
          dpPerSec={dpPerSec}
          onChange={mover('toSec')}>
          <View style={styles.notch} />
        </TimeHandle>
      </View>
    </View>
  );
}

const overRail = {bottom: 0, position: 'absolute', top: 0};

const styles = StyleSheet.create({
  field: {gap: space.sm},
  head: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  rail: {backgroundColor: colors.raised, borderRadius: radius.sm, height: target.normal},
  film: {backgroundColor: tones.accent.ground, flex: 1, marginHorizontal: GRIP},
  cutOff: {...overRail, backgroundColor: colors.scrim},
  marked: {backgroundColor: colors.danger, bottom: 2, height: 5, position: 'absolute'},
  needle: {...overRail, backgroundColor: colors.text, width: 2},
  range: {
    ...overRail,
    borderColor: colors.accent,
    borderLeftWidth: GRIP,
    borderRadius: radius.sm,
    borderRightWidth: GRIP,
    borderWidth: 2,
  },
  notch: {backgroundColor: colors.text, borderRadius: 1, height: 16, marginTop: 14, width: 2},
});
