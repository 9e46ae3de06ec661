import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {colors, target} from '../../constants/theme';
import AppText from './AppText';

export default function SliderField({label, value, min, max, onChange}) {
  return (
    <View>
      <View style={styles.head}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" color={colors.secondary} numeric>
          {value}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', justifyContent: 'space-between'},
  slider: {height: target.normal},
});
