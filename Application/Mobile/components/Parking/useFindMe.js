import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findMe} from '../../tools/parking/position';
import {useServices} from '../../tools/ServicesContext';
import useAction from '../Common/useAction';

const NOTICE_MS = 8000;

/**
 * `find` calls `onFound` with the known `position` or a fresh one. For a while after it fails,
 * `problem` is a Banner's props: a passing notice would lie beneath the location picker.
 */
export default function useFindMe(onFound, position) {
  const {t} = useTranslation();
  const services = useServices();
  const {busy, failure, run} = useAction();
  const [dismissed, dismiss] = useState();
  useEffect(() => {
    const timer = setTimeout(() => dismiss(failure), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  const openSettings = {
    title: t('common.permission.openSettings'),
    onPress: services.permissions.openSettings,
  };
  const showing = failure && failure !== dismissed && !position;
  const reason =
    failure?.error.code === 'locationOff'
      ? {text: t('parking.locationOff'), action: openSettings}
      : {text: t('parking.noFix')};

  return {
    busy: Boolean(busy),
    find: () => run('find', async () => onFound(position ?? (await findMe(services)))),
    problem: showing && {tone: 'danger', icon: 'location-dot', ...reason},
  };
}
