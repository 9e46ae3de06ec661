import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that shows being pressed and being disabled. */
export default function Touchable({style, disabled, ...rest}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
