import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {hasRoom, surveyRoom} from '../../tools/library/cleanUp';
import {bytesPerSec, capBytesOf, useRecorderSettings} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';
import Badge from '../Common/Badge';

/** The room there is before recording starts; from then on the recorder keeps count. */
function useRoomAtRest() {
  const services = useServices();
  const [room, setRoom] = useState(null);
  useFocusEffect(
    useCallback(() => {
      surveyRoom(services, {capBytes: capBytesOf(useRecorderSettings.getState())}).then(setRoom);
    }, [services]),
  );
  return room;
}

function describeRoom(t, room, quality) {
  const total = Math.floor(Math.max(0, room.spareBytes) / bytesPerSec(quality) / 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hasRoom(room)) return {label: t('record.room.full'), tone: 'danger'};
  if (total === 0 && room.loopBytes > 0) return {label: t('record.room.looping'), icon: 'repeat'};
  return {label: t(hours ? 'record.room.hours' : 'record.room.minutes', {hours, minutes})};
}

/** The GPS state and the recording time left. */
export default function Readiness({fix, room: roomInUse}) {
  const {t} = useTranslation();
  const quality = useRecorderSettings(settings => settings.quality);
  const roomAtRest = useRoomAtRest();
  const room = roomInUse ?? roomAtRest;
  const gps = (fix && (fix.stale ? 'weak' : 'good')) ?? 'searching';
  return (
    <View style={styles.readiness}>
      <Badge
        icon="location-arrow"
        label={t(`record.gps.${gps}`)}
        tone={gps === 'good' ? 'success' : 'warning'}
      />
      {room && <Badge icon="sd-card" {...describeRoom(t, room, quality)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readiness: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'center'},
});
