import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that shows being pressed and being disabled. While `busy` it takes no press. */
export default function Touchable({style, disabled, busy, ...rest}) {
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      style={({pressed}) => [
        style,
        (pressed || busy) && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
