import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../tools/ServicesContext';

const LASTING_MS = 8000;

/** The driver's eyes are on the road, so a fault that lasts is also said aloud, once. */
export default function useSpokenFault(hasFault) {
  const {t, i18n} = useTranslation();
  const {speech} = useServices();
  useEffect(() => {
    if (!hasFault) return undefined;
    const timer = setTimeout(
      () => speech.say(t('warning.spoken.fault'), i18n.language),
      LASTING_MS,
    );
    return () => clearTimeout(timer);
  }, [hasFault, speech, t, i18n]);
}
