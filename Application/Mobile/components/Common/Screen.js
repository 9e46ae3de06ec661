import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../../constants/theme';
import ScreenHeader from './ScreenHeader';
import {CompactText} from './textSize';

/**
 * The frame of a screen: header, content and a `footer` that stays above the keyboard.
 * `tab` marks a tab's root. With `scroll={false}` the content fills the rest and pads itself.
 */
export default function Screen({tab, scroll = true, footer, children, ...header}) {
  return (
    <SafeAreaView edges={tab ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader back={!tab} {...header} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <CompactText>{footer}</CompactText>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.ground, flex: 1},
  fill: {flex: 1},
  content: {flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs},
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
