import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** A card over the screen. For a plain question, call `ask` or `confirm` in tools/dialogStore. */
export default function Dialog({title, text, onClose, children}) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          style={{marginBottom: bottom, marginTop: top}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {title}
            </AppText>
            {text && <AppText color={colors.secondary}>{text}</AppText>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim, flex: 1},
  centre: {alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.xl},
  card: {maxWidth: 400, width: '100%'},
});
