import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radius, space, surface, target, type} from '../../constants/theme';
import AppText from './AppText';

/** A labelled input, with its error or hint beneath and an optional `aside` by the label. */
export default function TextField({label, aside, hint, error, multiline, style, ...input}) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.head}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {aside}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        style={[styles.input, multiline && styles.tall, error && styles.invalid]}
        {...input}
      />
      {error || hint ? (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? colors.danger : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  head: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  label: {flex: 1},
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
