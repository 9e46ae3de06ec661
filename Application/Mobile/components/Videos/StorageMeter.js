import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import {formatBytes} from '../../tools/format';
import {totalBytes} from '../../tools/library/cleanUp';
import {recordings} from '../../tools/libraryStore';
import {useRecorderSettings} from '../../tools/recorder/recorderSettings';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';

export default function StorageMeter() {
  const {t} = useTranslation();
  const {files} = useServices();
  const capGb = useRecorderSettings(settings => settings.capGb);
  const used = recordings.use(({byId}) => totalBytes(Object.values(byId)));
  const [disk, setDisk] = useState(null);
  useFocusEffect(
    useCallback(() => {
      files.freeBytes().then(free => setDisk({free, percent: (100 * used) / (used + free)}));
    }, [files, used]),
  );
  return (
    <View style={styles.meter}>
      <View style={styles.figures}>
        <AppText variant="caption" numeric>
          {t(capGb ? 'videos.storage.usedOf' : 'videos.storage.used', {
            size: formatBytes(used),
            cap: `${capGb} GB`,
          })}
        </AppText>
        <AppText variant="caption" numeric>
          {disk && t('videos.storage.free', {size: formatBytes(disk.free)})}
        </AppText>
      </View>
      <View style={styles.rail}>
        <View style={[styles.fill, {width: `${disk?.percent || 0}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {gap: space.sm},
  figures: {
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  rail: {backgroundColor: colors.border, borderRadius: radius.pill, height: 4, overflow: 'hidden'},
  fill: {backgroundColor: colors.accent, height: '100%', minWidth: 4},
});
