import {StyleSheet, TextInput} from 'react-native';
import {colors, radius, space, surface, target, textScale, type} from '../../constants/theme';
import Field from './Field';

export default function TextField({label, aside, hint, error, multiline, style, ...input}) {
  return (
    <Field label={label} aside={aside} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={textScale.most}
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        // It grows instead: iOS never brings an input that scrolls above the keyboard.
        scrollEnabled={false}
        style={[styles.input, multiline && styles.tall, error && styles.invalid]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...surface,
    borderRadius: radius.md,
    color: colors.text,
    fontSize: type.body.fontSize,
    minHeight: target.normal + 4,
    padding: space.md,
  },
  tall: {minHeight: 108, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
});
