import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Spinner from './Spinner';

/** A loading, empty or error state that says what to do next. `action` is a Button's props. */
export default function StateView({loading, icon, tone = 'accent', title, text, action, children}) {
  const {color, ground} = tones[tone];
  return (
    <View style={styles.state}>
      {loading ? (
        <Spinner size="large" />
      ) : (
        <View style={[styles.disc, {backgroundColor: ground}]}>
          <Icon name={icon} size={26} color={color} />
        </View>
      )}
      {title && (
        <AppText variant="heading" centred role={tone === 'danger' ? 'alert' : undefined}>
          {title}
        </AppText>
      )}
      {text && (
        <AppText color={colors.secondary} centred>
          {text}
        </AppText>
      )}
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.md,
    justifyContent: 'center',
    padding: space.xl,
  },
  disc: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 68,
    justifyContent: 'center',
    width: 68,
  },
});
