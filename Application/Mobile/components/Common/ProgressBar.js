import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import AppText from './AppText';

/** A thin bar with its label and percentage. `fraction` runs from 0 to 1. */
export default function ProgressBar({label, fraction}) {
  const percent = Math.floor(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={styles.head}>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color={colors.text} numeric>
          {percent}%
        </AppText>
      </View>
      <View style={styles.rail}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: space.sm},
  head: {flexDirection: 'row', gap: space.sm},
  label: {flex: 1},
  rail: {backgroundColor: colors.border, borderRadius: radius.pill, height: 4, overflow: 'hidden'},
  fill: {backgroundColor: colors.accent, height: '100%'},
});
