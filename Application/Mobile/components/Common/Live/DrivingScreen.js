import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../../../constants/theme';
import {CompactText} from '../textSize';
import useDrivingScreen from '../useDrivingScreen';

// Keeps the status bar legible against the sky.
const SHADE = [colors.scrim, 'transparent'];

/** The frame of a camera screen: `children` lie over the `picture`, and a `cover` over both. */
export default function DrivingScreen({picture, cover, style, children}) {
  useDrivingScreen();
  return (
    <CompactText>
      <View style={styles.screen}>
        {picture}
        <LinearGradient colors={SHADE} style={styles.shade} />
        <SafeAreaView style={[styles.overlay, style]}>{children}</SafeAreaView>
        {cover}
      </View>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black, flex: 1},
  shade: {height: 96, pointerEvents: 'none', position: 'absolute', top: 0, width: '100%'},
  overlay: {flex: 1, gap: space.sm, padding: space.lg, pointerEvents: 'box-none'},
});
