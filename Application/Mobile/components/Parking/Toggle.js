import {StyleSheet} from 'react-native';
import {colors, radius, surface, target} from '../../constants/theme';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

/** A pill that is on or off. */
export default function Toggle({text, value, onChange, style, ...rest}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.pill, value && styles.on, style]}
      {...rest}>
      <AppText variant="caption" color={value ? colors.text : colors.secondary} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: target.normal,
  },
  on: {backgroundColor: colors.accentFill, borderColor: colors.accentFill},
  text: {fontWeight: '700'},
});
