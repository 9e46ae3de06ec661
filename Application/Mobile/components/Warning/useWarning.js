import {judgeFrame, suspension, UNWATCHED} from '@kerbsight/engine/live/alert.js';
import {useEffect, useId, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWarningSettings} from '../../tools/live/liveSettings';
import {useServices} from '../../tools/ServicesContext';

const ALERT_SHOWN_MS = 2500;

/** Judges each picture given to `analyse`, and speaks the alerts. `gpsFix` comes from useFix. */
export default function useWarning(gpsFix) {
  const {t, i18n} = useTranslation();
  const {detector, speech} = useServices();
  const session = useId();
  const judged = useRef(UNWATCHED);
  const [seen, setSeen] = useState(null);
  const [isAlerting, setIsAlerting] = useState(false);
  const fix = gpsFix && !gpsFix.stale ? {sec: gpsFix.at / 1000, kmh: gpsFix.kmh} : null;

  // Recording leaves iOS's audio session set up for the microphone.
  useEffect(() => {
    speech.prepare();
  }, [speech]);

  useEffect(() => {
    if (!isAlerting) return undefined;
    const timer = setTimeout(() => setIsAlerting(false), ALERT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isAlerting]);

  async function analyse({uri, at}, signal) {
    const sec = at / 1000;
    const {lead, ...size} = await detector.watchRoad(uri, {sec, session}, {signal});
    const {early} = useWarningSettings.getState();
    judged.current = judgeFrame(judged.current, {sec, lead, fix, early});
    setSeen(lead?.isLikely ? {size, box: lead.box, growth: judged.current.growth} : null);
    if (judged.current.alert) {
      speech.say(t('warning.spoken.alert'), i18n.language);
      setIsAlerting(true);
    }
  }

  return {analyse, seen, isAlerting, suspended: suspension(fix, fix?.sec)};
}
