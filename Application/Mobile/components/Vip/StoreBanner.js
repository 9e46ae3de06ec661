import {useTranslation} from 'react-i18next';
import {describeApiError} from '../../tools/api';
import Banner from '../Common/Banner';

// Answers that trying again would not change.
const ANSWER_TONES = {
  pending: 'warning',
  expired: 'warning',
  nothingToRestore: 'accent',
  legacyNotEligible: 'accent',
  legacyUnsupported: 'accent',
};

/** Says why the store or the server gave no VIP, with a retry where that can help. */
export default function StoreBanner({failure: {error, retry}}) {
  const {t} = useTranslation();
  const tone = ANSWER_TONES[error.code];
  return (
    <Banner
      tone={tone ?? 'danger'}
      text={t(`vip.outcome.${error.code}`, describeApiError(error))}
      action={tone ? undefined : {title: t('common.retry'), onPress: retry}}
    />
  );
}
