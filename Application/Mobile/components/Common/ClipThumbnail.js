import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../constants/theme';
import {thumbnailUri} from '../../tools/libraryStore';
import FileImage from './FileImage';
import Icon from './Icon';

/** A clip's 16:9 picture, or a film icon until it has one. `children` lie over it. */
export default function ClipThumbnail({clip, style, children}) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="film" color={colors.secondary} />
      {clip.hasThumbnail && <FileImage uri={thumbnailUri(clip)} style={StyleSheet.absoluteFill} />}
      {children}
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
});
