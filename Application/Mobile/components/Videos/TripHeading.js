import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {formatBytes, formatTime} from '../../tools/format';
import {totalBytes} from '../../tools/library/cleanUp';
import {endOf, startOf} from '../../tools/library/trips';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Icon from '../Common/Icon';

/** A trip's times and size. With `onToggle`, it offers to select the whole trip. */
export default function TripHeading({trip: {imported, entries}, onToggle}) {
  const {t} = useTranslation();
  const videos = [...new Set(entries.map(({recording}) => recording))];
  const times = new Set([startOf(videos.at(-1)), endOf(videos[0])].map(formatTime));
  const name = imported ? t('videos.imports') : t('videos.trip', {time: [...times].join(' – ')});
  return (
    <View style={styles.trip}>
      <Icon name={imported ? 'file-import' : 'route'} size={12} color={colors.accent} />
      <AppText variant="caption" numeric style={styles.name}>
        {name}
      </AppText>
      {onToggle ? (
        <Button
          variant="plain"
          title={t('videos.select')}
          aria-label={t('videos.selectTrip', {name})}
          onPress={() => onToggle(entries.map(({clip}) => clip.id))}
        />
      ) : (
        <AppText variant="caption" numeric>
          {formatBytes(totalBytes(videos))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trip: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  name: {flex: 1, fontWeight: '600', paddingVertical: space.sm},
});
