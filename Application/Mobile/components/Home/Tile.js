import {StyleSheet, View} from 'react-native';
import {radius, space, surface, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

export default function Tile({icon, title, text, onPress}) {
  return (
    <Touchable aria-label={title} accessibilityHint={text} onPress={onPress} style={styles.tile}>
      <View style={styles.badge}>
        <Icon name={icon} size={16} color={tones.accent.color} />
      </View>
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption">{text}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {...surface, flexBasis: '40%', flexGrow: 1, gap: 2, padding: space.md},
  title: {marginTop: space.sm},
  badge: {
    alignItems: 'center',
    backgroundColor: tones.accent.ground,
    borderRadius: radius.md,
    height: 36,
    justifyContent: 'center',
    marginBottom: 'auto',
    width: 36,
  },
});
