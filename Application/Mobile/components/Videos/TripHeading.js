import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {formatBytes, formatTime} from '../../tools/format';
import {totalBytes} from '../../tools/library/cleanUp';
import {endOf, startOf} from '../../tools/library/trips';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import {useLargeText} from '../Common/textSize';

const unbrokenTime = date => formatTime(date).replace(' ', '\u00a0');

/** A trip's times and size. With `onToggle`, it offers to select the whole trip. */
export default function TripHeading({trip: {imported, entries}, onToggle}) {
  const {t} = useTranslation();
  const videos = [...new Set(entries.map(({recording}) => recording))];
  const times = new Set([startOf(videos.at(-1)), endOf(videos[0])].map(unbrokenTime));
  const name = imported ? t('videos.imports') : t('videos.trip', {time: [...times].join(' – ')});
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stacked : styles.across}>
      {!stacked && (
        <Icon name={imported ? 'file-import' : 'route'} size={12} color={colors.accent} />
      )}
      <AppText variant="caption" numeric style={[styles.name, !stacked && styles.fill]}>
        {name}
      </AppText>
      {onToggle ? (
        <Button
          variant="plain"
          title={t('videos.select')}
          aria-label={t('videos.selectTrip', {name})}
          onPress={() => onToggle(entries.map(({clip}) => clip.id))}
          style={styles.select}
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
  across: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  stacked: {alignItems: 'flex-start', paddingVertical: space.sm},
  fill: {flex: 1, paddingVertical: space.sm},
  select: {marginHorizontal: -space.sm},
  name: {fontWeight: '600'},
});
