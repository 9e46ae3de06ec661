import {useTranslation} from 'react-i18next';

const TONES = {
  accent: ['eligible', 'correction', 'upcoming'],
  success: ['approved', 'rewarded', 'resolved', 'running'],
  warning: ['pending', 'duplicate', 'gallery', 'veryClose'],
  danger: ['rejected', 'banned', 'abuse'],
};

export default function Badge({name}) {
  const {t} = useTranslation();
  const tone = Object.keys(TONES).find(each => TONES[each].includes(name)) ?? 'neutral';
  return <span className={`badge ${tone}`}>{t(`badges.${name}`)}</span>;
}

function rewardState({status, rewardEligible, rewardGranted}) {
  if (rewardGranted) return 'rewarded';
  if (!rewardEligible) return 'ordinary';
  return status === 'pending' ? 'eligible' : 'notGranted';
}

export const RewardBadge = ({spot}) => <Badge name={rewardState(spot)} />;
