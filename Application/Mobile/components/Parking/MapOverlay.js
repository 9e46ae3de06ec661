import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {CompactText} from '../Common/textSize';

/** Lays controls over a map, from its bottom up, clear of the data credit. */
export default function MapOverlay({children}) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <CompactText>{children}</CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    gap: space.sm,
    justifyContent: 'flex-end',
    padding: space.md,
    paddingBottom: 24,
    pointerEvents: 'box-none',
  },
});
