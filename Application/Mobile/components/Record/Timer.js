import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface, target} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const LOOKS = {
  recording: {icon: 'circle', color: colors.danger},
  interrupted: {icon: 'pause', color: colors.warning},
  blocked: {icon: 'stop', color: colors.warning},
};

export default function Timer({status, problem, elapsedSec}) {
  const {t} = useTranslation();
  const shown = status === 'idle' && problem ? 'blocked' : status;
  const {icon = 'circle', color = colors.secondary} = LOOKS[shown] ?? {};
  return (
    <View accessible role="timer" style={styles.timer}>
      <Icon name={icon} size={12} color={color} />
      <AppText variant="kicker" color={color} maxFontSizeMultiplier={1.3}>
        {t(`record.status.${shown}`)}
      </AppText>
      <AppText variant="title" numeric maxFontSizeMultiplier={1.2}>
        {formatDuration(elapsedSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: target.normal,
    paddingHorizontal: space.lg,
  },
});
