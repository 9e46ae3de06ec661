import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../constants/theme';
import Spinner from '../Common/Spinner';
import Touchable from '../Common/Touchable';

export default function RecordButton({status, onStart, onStop}) {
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
        <View style={[styles.mark, !isIdle && styles.square]} />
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
    height: 92,
    justifyContent: 'center',
    width: 92,
  },
  mark: {backgroundColor: colors.dangerFill, borderRadius: radius.pill, height: 72, width: 72},
  square: {borderRadius: radius.sm, height: 36, width: 36},
});
