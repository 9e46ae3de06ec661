import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {space} from '../../constants/theme';
import {fixAt, loadSpeedTrack} from '../../tools/library/speedTrack';
import {useServices} from '../../tools/ServicesContext';
import Badge from '../Common/Badge';

/** Our own speed at the playhead, for a recording that has a GPS track. */
export default function SpeedBadge({playback, recordingId}) {
  const {t} = useTranslation();
  const services = useServices();
  const [track, setTrack] = useState([]);
  const sec = useStore(playback.playhead, Math.round);
  useEffect(() => {
    loadSpeedTrack(services, recordingId).then(setTrack);
  }, [services, recordingId]);

  if (track.length === 0) return null;
  const kmh = fixAt(track, sec)?.kmh;
  return (
    <Badge
      icon="gauge-high"
      label={t('clip.speed', {kmh: Number.isFinite(kmh) ? Math.round(kmh) : '–'})}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: {left: space.sm, pointerEvents: 'none', position: 'absolute', top: space.sm},
});
