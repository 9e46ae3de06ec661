import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, space, surface, TALL_PHONE, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import {useLargeText} from '../Common/textSize';
import Touchable from '../Common/Touchable';

export default function Tile({icon, title, text, onPress}) {
  const wide = useLargeText();
  // On a short phone the icon stands beside the title, so that every tile is in view.
  const low = useWindowDimensions().height < TALL_PHONE || wide;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={text}
      onPress={onPress}
      style={[styles.tile, wide && styles.wide]}>
      <View style={[styles.head, low ? styles.beside : styles.above]}>
        <View style={styles.badge}>
          <Icon name={icon} size={15} color={tones.accent.color} />
        </View>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption">{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surface,
    flexBasis: '40%',
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
  },
  wide: {flexBasis: '100%'},
  head: {flexGrow: 1, gap: space.sm},
  above: {justifyContent: 'space-between'},
  beside: {alignItems: 'center', flexDirection: 'row'},
  title: {flexShrink: 1},
  badge: {
    alignItems: 'center',
    backgroundColor: tones.accent.ground,
    borderRadius: radius.md,
    height: 34,
    justifyContent: 'center',
    width: 34,
  },
});
