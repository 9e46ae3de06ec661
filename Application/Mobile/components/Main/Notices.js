import {StyleSheet} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {surface, textScale, type} from '../../constants/theme';

export default function Notices() {
  const {top} = useSafeAreaInsets();
  return (
    <FlashMessage
      floating
      position="top"
      statusBarHeight={top}
      style={styles.notice}
      titleProps={{maxFontSizeMultiplier: textScale.compact}}
      titleStyle={type.label}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'center',
    minHeight: 0,
    borderColor: surface.borderColor,
    borderRadius: surface.borderRadius,
    borderWidth: 1,
  },
});
