import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, target} from '../../constants/theme';
import {formatBytes} from '../../tools/format';
import {attempt} from '../../tools/library/clipActions';
import {useServices} from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import FileImage from '../Common/FileImage';
import Icon from '../Common/Icon';
import IconButton from '../Common/IconButton';
import Touchable from '../Common/Touchable';

const VIDEO_ICONS = {original: 'film', stamped: 'clock'};

/** A finished file and its share button. A picture opens out, to be checked. */
export default function FileRow({file, title, maxBytes}) {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const [isOpen, setOpen] = useState(file.role === 'plate');
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const icon = VIDEO_ICONS[file.role];
  return (
    <View style={styles.file}>
      <View style={styles.row}>
        {icon ? (
          <View style={styles.preview}>
            <Icon name={icon} color={colors.accent} />
          </View>
        ) : (
          <Touchable
            aria-label={t('evidence.enlarge', {title})}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            style={styles.preview}>
            <FileImage
              uri={file.uri}
              onLoad={({source}) => setAspectRatio(source.width / source.height)}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.lens}>
              <Icon name={`magnifying-glass-${isOpen ? 'minus' : 'plus'}`} size={10} />
            </View>
          </Touchable>
        )}
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" numeric>
            {[formatBytes(file.bytes), icon && t(`evidence.file.${file.role}Hint`)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <IconButton
          icon="share-nodes"
          label={t('evidence.shareOne', {title})}
          onPress={() => attempt(() => sharing.share(file.uri))}
        />
      </View>
      {file.bytes > maxBytes && (
        <AppText variant="caption" color={colors.warning}>
          {t('evidence.file.overLimit', {limit: formatBytes(maxBytes)})}
        </AppText>
      )}
      {isOpen && <FileImage uri={file.uri} label={title} style={[styles.picture, {aspectRatio}]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  file: {gap: space.sm, paddingVertical: space.md},
  row: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  preview: {
    alignItems: 'center',
    aspectRatio: 16 / 9,
    backgroundColor: colors.raised,
    borderRadius: radius.sm,
    height: target.normal,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  lens: {
    backgroundColor: colors.scrim,
    borderTopLeftRadius: radius.sm,
    bottom: 0,
    padding: space.xs,
    position: 'absolute',
    right: 0,
  },
  words: {flex: 1, gap: 2},
  picture: {borderRadius: radius.sm},
});
