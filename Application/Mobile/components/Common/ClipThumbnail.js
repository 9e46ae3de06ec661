import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import {thumbnailUri} from '../../tools/libraryStore';
import AppText from './AppText';
import FileImage from './FileImage';
import Icon from './Icon';
import {CompactText} from './textSize';

/** A clip's 16:9 picture, or a film icon until it has one, with its `duration` in a corner. */
export default function ClipThumbnail({clip, duration, style}) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="film" color={colors.secondary} />
      {clip.hasThumbnail && <FileImage uri={thumbnailUri(clip)} style={StyleSheet.absoluteFill} />}
      <CompactText>
        <AppText variant="caption" color={colors.text} numeric style={styles.duration}>
          {duration}
        </AppText>
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    aspectRatio: 16 / 9,
    backgroundColor: colors.raised,
    borderRadius: radius.sm,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 120,
  },
  duration: {
    backgroundColor: colors.scrim,
    borderRadius: space.xs,
    bottom: space.xs,
    fontWeight: '700',
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    position: 'absolute',
    right: space.xs,
  },
});
