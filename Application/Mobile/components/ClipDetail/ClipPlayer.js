import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {plateLook} from '../../constants/plates';
import {colors, space, target} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import {isViolation} from '../../tools/violations/recognition';
import Badge from '../Common/Badge';
import Banner from '../Common/Banner';
import FittedPicture from '../Common/Player/FittedPicture';
import Timeline from '../Common/Player/Timeline';
import TransportBar from '../Common/Player/TransportBar';
import Touchable from '../Common/Touchable';
import SpeedBadge from './SpeedBadge';
import Stage from './Stage';
import VehicleOutlines from './VehicleOutlines';

const STEPS_PER_SEC = 15;
const FADED = '66';

/** When each plate is in view, the chosen vehicle, the violations found and the recorder's markers. */
function barsOf({all, chosen, results}, markers = []) {
  const coloured = (spans, color) => spans.map(({fromSec, toSec}) => ({fromSec, toSec, color}));
  return [
    ...all
      .filter(vehicle => vehicle !== chosen)
      .flatMap(({plate, plates}) =>
        coloured(plates, plateLook(plate?.colour).bar + (chosen ? FADED : '')),
      ),
    ...coloured(chosen?.spans ?? [], colors.accent),
    ...coloured(results.filter(isViolation), colors.danger),
    ...markers.map(({sec}) => ({fromSec: sec, toSec: sec, color: colors.warning})),
  ];
}

export default function ClipPlayer({clip, recording, playback, scan, vehicles}) {
  const {t} = useTranslation();
  const range = {fromSec: clip.startSec, toSec: clip.endSec};
  const {all, chosen, results} = vehicles;
  const bars = useMemo(
    () => barsOf({all, chosen, results}, recording.markers),
    [all, chosen, results, recording.markers],
  );
  const markers = (recording.markers ?? []).filter(
    ({sec}) => !clip.isViolation || (sec >= clip.startSec && sec <= clip.endSec),
  );
  return (
    <View style={styles.player}>
      <Stage playback={playback} size={scan}>
        {scan && (
          <FittedPicture size={scan}>
            {scale => (
              <VehicleOutlines playback={playback} vehicles={vehicles} size={scan} scale={scale} />
            )}
          </FittedPicture>
        )}
        <SpeedBadge playback={playback} recordingId={recording.id} />
        {clip.isViolation && (
          <Badge tone="danger" icon="flag" label={t('clip.flagged')} style={styles.flag} />
        )}
      </Stage>
      {playback.failed ? (
        <Banner tone="warning" text={t('clip.unplayable')} />
      ) : (
        <>
          <TransportBar playback={playback} fps={STEPS_PER_SEC} {...range} />
          <Timeline playback={playback} bars={bars} {...range} />
        </>
      )}
      {markers.length > 0 && (
        <View style={styles.markers}>
          {markers.map(({kind, sec}) => (
            <Touchable
              key={`${kind}${sec}`}
              onPress={() => playback.show(Math.min(sec, clip.endSec))}
              style={styles.marker}>
              <Badge
                tone="warning"
                icon={kind === 'impact' ? 'car-burst' : 'bookmark'}
                label={`${t(`videos.marker.${kind}`)} ${formatDuration(sec - clip.startSec)}`}
              />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {gap: space.sm},
  flag: {pointerEvents: 'none', position: 'absolute', right: space.sm, top: space.sm},
  markers: {columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap', marginBottom: -space.sm},
  marker: {justifyContent: 'center', minHeight: target.normal},
});
