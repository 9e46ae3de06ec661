import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, target, tones} from '../../constants/theme';
import {MOMENT_SEC} from '../../tools/recorder/trip';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

/** While a `moment` is being protected the button says so, and can still save another. */
export default function SaveMomentButton({moment, onPress}) {
  const {t} = useTranslation();
  const color = moment ? tones.success.color : colors.text;
  return (
    <Touchable
      aria-label={t('record.saveMoment')}
      onPress={onPress}
      style={[styles.button, moment && styles.saved]}>
      <Icon name={moment ? 'circle-check' : 'lock'} size={20} color={color} />
      <View style={styles.words}>
        <AppText variant="heading" color={color}>
          {t(moment ? `record.moment.${moment.kind}` : 'record.saveMoment')}
        </AppText>
        <AppText variant="caption" color={colors.text}>
          {t('record.moment.text', {seconds: MOMENT_SEC})}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radius.lg,
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: 300,
    minHeight: target.driving,
    padding: space.sm,
  },
  saved: {backgroundColor: tones.success.ground, borderColor: tones.success.color, borderWidth: 1},
  words: {flexShrink: 1},
});
