import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {colors, radius} from '../../constants/theme';
import Spinner from '../Common/Spinner';
import Touchable from '../Common/Touchable';

export const START_STOP_SIZE = 92;

const MORPH = {transitionDuration: 200, transitionProperty: ['borderRadius', 'transform']};

export default function StartStopButton({status, onStart, onStop}) {
  const {t} = useTranslation();
  const isIdle = status === 'idle';
  return (
    <Touchable
      aria-label={t(isIdle ? 'record.start' : 'record.stop')}
      disabled={status === 'stopping'}
      onPress={isIdle ? onStart : onStop}
      style={styles.ring}>
      {status === 'stopping' ? (
        <Spinner size="large" color={colors.text} />
      ) : (
        <Animated.View style={[styles.mark, !isIdle && styles.square, MORPH]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderColor: colors.text,
    borderRadius: radius.pill,
    borderWidth: 4,
    height: START_STOP_SIZE,
    justifyContent: 'center',
    width: START_STOP_SIZE,
  },
  mark: {backgroundColor: colors.dangerFill, borderRadius: 36, height: 72, width: 72},
  square: {borderRadius: radius.lg, transform: [{scale: 0.5}]},
});
