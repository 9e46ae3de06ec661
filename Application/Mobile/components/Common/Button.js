import {StyleSheet} from 'react-native';
import {colors, radius, space, target, tones} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

/** `variant` is primary, secondary, danger or plain. A screen has one primary button. */
export default function Button({title, icon, variant = 'primary', busy, style, ...rest}) {
  const color = variant === 'plain' ? tones.accent.color : colors.text;
  return (
    <Touchable
      aria-label={title}
      busy={busy}
      style={[styles.button, styles[variant], style]}
      {...rest}>
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} centred style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: target.normal + 4,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: {flexShrink: 1},
  primary: {backgroundColor: colors.accentFill},
  secondary: {backgroundColor: colors.raised, borderColor: colors.border, borderWidth: 1},
  danger: {backgroundColor: colors.dangerFill},
  plain: {minHeight: target.normal, paddingHorizontal: space.sm},
});
