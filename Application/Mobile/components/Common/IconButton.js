import {StyleSheet} from 'react-native';
import {colors, radius, target} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button. `label` is its accessible name; `active` fills it. */
export default function IconButton({
  icon,
  label,
  size = target.normal,
  color,
  active,
  style,
  ...rest
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, active && styles.active, {height: size, width: size}, style]}
      {...rest}>
      <Icon name={icon} size={Math.round(size * 0.37)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
  active: {backgroundColor: colors.accentFill, borderColor: colors.accentFill},
});
