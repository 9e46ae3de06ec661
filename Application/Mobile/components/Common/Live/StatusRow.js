import {StyleSheet, View} from 'react-native';
import {radius, tones} from '../../../constants/theme';
import AppText from '../AppText';
import TopBar from './TopBar';

/** A TopBar that names a live screen's state, after a dot of `tone`. */
export default function StatusRow({tone, label, ...bar}) {
  return (
    <TopBar role="status" {...bar}>
      <View style={[styles.dot, {backgroundColor: tones[tone].color}]} />
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  dot: {borderRadius: radius.pill, height: 10, width: 10},
  label: {flexShrink: 1},
});
