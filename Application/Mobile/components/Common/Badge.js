import {StyleSheet, View} from 'react-native';
import {radius, space, tones} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({label, icon, tone = 'neutral', style}) {
  const {color, ground} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: ground}, style]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="caption" color={color} numeric style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
  },
  label: {flexShrink: 1, fontWeight: '700'},
});
