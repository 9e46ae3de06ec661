import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../tools/ServicesContext';
import useIsInFront from '../Common/Live/useIsInFront';

const LASTING_MS = 8000;

/**
 * At speed the driver's eyes are on the road, so it is said aloud when the warning stays blind, and
 * when the app goes to the back, where it has no camera.
 */
export default function useSpokenFault({isAtSpeed, isBlind}) {
  const {t, i18n} = useTranslation();
  const {speech, lifecycle} = useServices();
  const isReliedOn = useIsInFront() && isAtSpeed;
  const tell = useEffectEvent(() => speech.say(t('warning.spoken.fault'), i18n.language));

  useEffect(() => {
    if (!isReliedOn) return undefined;
    const timer = isBlind ? setTimeout(() => tell(), LASTING_MS) : undefined;
    const stopWatching = lifecycle.watch(active => active || tell());
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [lifecycle, isReliedOn, isBlind]);
}
