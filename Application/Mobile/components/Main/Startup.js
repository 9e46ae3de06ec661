import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../tools/ServicesContext';
import {startApp} from '../../tools/startApp';
import StateView from '../Common/StateView';
import {CompactText} from '../Common/textSize';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the stored data is open. */
export default function Startup({children}) {
  const {t} = useTranslation();
  const services = useServices();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    const started = startApp(services)
      .then(
        stop => {
          setOutcome('ready');
          return stop;
        },
        error => {
          console.error(error);
          setOutcome('failed');
        },
      )
      .finally(SplashScreen.hide);
    return () => {
      started.then(stop => stop?.());
    };
  }, [services, attempt]);

  if (outcome !== 'failed') return outcome && children;
  return (
    <CompactText>
      <StateView
        icon="circle-exclamation"
        tone="danger"
        title={t('common.startFailed')}
        text={t('common.startFailedText')}
        action={{title: t('common.retry'), onPress: () => setAttempt(attempt + 1)}}
      />
    </CompactText>
  );
}
