import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface, target, tones} from '../../constants/theme';
import {isReady} from '../../tools/contribute/draftPhotos';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Spinner from '../Common/Spinner';
import {CompactText} from '../Common/textSize';
import Touchable from '../Common/Touchable';
import DraftImage from './DraftImage';

function flagOf(photo, check, error) {
  if (error) return {name: 'failed', tone: 'danger'};
  if (!isReady(photo)) return {name: 'blurring', tone: 'neutral'};
  if (check.duplicatePhotoIds.includes(photo.id)) return {name: 'duplicate', tone: 'warning'};
  if (!photo.capturedInApp) return {name: 'gallery', tone: 'warning'};
  const count = photo.tracks?.filter(track => !track.keep).length;
  return count ? {name: 'blurred', tone: 'accent', count} : null;
}

export default function PhotoTile({photo, number, check, error, onOpen, onRemove, style}) {
  const {t} = useTranslation();
  const flag = flagOf(photo, check, error);
  const note = flag && t(`contribute.photos.flags.${flag.name}`, {total: flag.count});
  const Frame = onOpen ? Touchable : View;
  return (
    <View style={[styles.tile, style]}>
      <Frame
        accessible
        role={onOpen ? 'button' : 'img'}
        aria-label={[t('contribute.photos.numbered', {number}), note].filter(Boolean).join(', ')}
        onPress={onOpen}
        style={styles.picture}>
        <DraftImage photo={photo} style={StyleSheet.absoluteFill} />
        {flag?.name === 'blurring' && (
          <Spinner color={colors.text} style={[StyleSheet.absoluteFill, styles.veil]} />
        )}
        {flag && (
          <CompactText>
            <AppText
              adjustsFontSizeToFit
              variant="caption"
              centred
              numberOfLines={1}
              color={tones[flag.tone].color}
              style={[styles.flag, {backgroundColor: tones[flag.tone].ground}]}>
              {note}
            </AppText>
          </CompactText>
        )}
      </Frame>
      {onRemove && (
        <Touchable
          aria-label={t('contribute.photos.remove', {number})}
          onPress={onRemove}
          style={styles.remove}>
          <View style={styles.cross}>
            <Icon name="xmark" size={12} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {...surface, aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden'},
  picture: {flex: 1, justifyContent: 'flex-end'},
  veil: {backgroundColor: colors.scrim},
  flag: {fontWeight: '700', paddingVertical: 2},
  remove: {
    alignItems: 'flex-end',
    height: target.normal,
    padding: space.xs,
    position: 'absolute',
    right: 0,
    width: target.normal,
  },
  cross: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radius.pill,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});
