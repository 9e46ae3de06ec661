import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space, surface} from '../../constants/theme';
import AppText from './AppText';

/** A titled card of rows, with a rule between them and an optional note beneath. */
export default function Section({title, note, children}) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="kicker" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.ruled}>
            {child}
          </View>
        ))}
      </View>
      {note && <AppText variant="caption">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm},
  rows: {...surface, paddingHorizontal: space.lg},
  ruled: {borderTopColor: colors.border, borderTopWidth: 1},
});
