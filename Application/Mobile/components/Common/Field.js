import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import AppText from './AppText';

/** The label above an input, with an optional `aside`, and its error or hint beneath. */
export default function Field({label, aside, hint, error, style, children}) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.head}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {aside}
      </View>
      {children}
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
  field: {gap: space.sm},
  head: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  label: {flex: 1},
});
