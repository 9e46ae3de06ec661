import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/theme';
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
    <>
      <Icon name={icon} size={12} color={color} />
      <AppText variant="kicker" color={color}>
        {t(`record.status.${shown}`)}
      </AppText>
      <AppText variant="title" numeric>
        {formatDuration(elapsedSec)}
      </AppText>
    </>
  );
}
