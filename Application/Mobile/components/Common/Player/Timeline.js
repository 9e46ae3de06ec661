import {clamp} from '@kerbsight/engine/geometry.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, surface, target} from '../../../constants/theme';
import TimeHandle from './TimeHandle';
import {usePlayhead} from './usePlayback';

const LANES = 5;
const LANE_PITCH = 7;
const FIRST_LANE_Y = 8;

/** One SVG path per colour, with bars that overlap in time on different lanes. */
function drawBars(bars, xOf) {
  const laneEnds = Array(LANES).fill(-Infinity);
  const paths = {};
  for (const {fromSec, toSec, color} of [...bars].sort((a, b) => a.fromSec - b.fromSec)) {
    const free = laneEnds.findIndex(end => end + LANE_PITCH < xOf(fromSec));
    const lane = free >= 0 ? free : laneEnds.indexOf(Math.min(...laneEnds));
    laneEnds[lane] = Math.max(laneEnds[lane], xOf(toSec));
    paths[color] =
      `${paths[color] ?? ''}M${xOf(fromSec)} ${FIRST_LANE_Y + lane * LANE_PITCH}H${xOf(toSec) + 0.1}`;
  }
  return Object.entries(paths);
}

function Playhead({playback, fromSec, toSec, dpPerSec, onSeek, style}) {
  const {t} = useTranslation();
  const sec = clamp(usePlayhead(playback), fromSec, toSec);
  return (
    <TimeHandle
      label={t('common.player.position')}
      sec={sec}
      min={fromSec}
      max={toSec}
      x={(sec - fromSec) * dpPerSec - target.normal / 2}
      dpPerSec={dpPerSec}
      onChange={onSeek}>
      <View style={style} />
    </TimeHandle>
  );
}

/** The scrubber, with `bars` ({fromSec, toSec, color}) that show when things are in view. */
export default function Timeline({playback, fromSec = 0, toSec, bars}) {
  const [width, setWidth] = useState(0);
  const dpPerSec = width / (toSec - fromSec || 1);
  const paths = useMemo(
    () =>
      drawBars(
        (bars ?? []).filter(bar => bar.toSec >= fromSec && bar.fromSec <= toSec),
        sec => clamp((sec - fromSec) * dpPerSec, 5, width - 5),
      ),
    [bars, fromSec, toSec, dpPerSec, width],
  );
  const seek = sec => {
    playback.pause();
    playback.seek(clamp(sec, fromSec, toSec));
  };
  const seekToTouch = ({x}) => seek(fromSec + x / dpPerSec);
  const scrub = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );
  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View
        testID="timeline"
        style={[styles.timeline, paths.length > 0 && styles.laned]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={target.normal}>
          {paths.length === 0 && (
            <Path
              d={`M2 ${target.normal / 2}H${width - 2}`}
              stroke={colors.border}
              strokeWidth={4}
              strokeLinecap="round"
            />
          )}
          {paths.map(([color, d]) => (
            <Path key={color} d={d} stroke={color} strokeWidth={4} strokeLinecap="round" />
          ))}
        </Svg>
        <Playhead
          playback={playback}
          fromSec={fromSec}
          toSec={toSec}
          dpPerSec={dpPerSec}
          onSeek={seek}
          style={paths.length > 0 ? styles.needle : styles.knob}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: {height: target.normal},
  laned: {backgroundColor: colors.raised, borderRadius: radius.sm},
  knob: {
    backgroundColor: colors.text,
    borderRadius: radius.pill,
    height: 16,
    marginTop: 14,
    width: 16,
  },
  needle: {
    backgroundColor: colors.text,
    borderColor: surface.backgroundColor,
    borderRadius: 3,
    borderWidth: 1,
    flex: 1,
    marginVertical: -3,
    width: 5,
  },
});
