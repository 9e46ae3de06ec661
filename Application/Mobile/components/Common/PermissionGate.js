import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../tools/ServicesContext';
import {createTurns} from '../../tools/turns';
import Card from './Card';
import Screen from './Screen';
import StateView from './StateView';

const ICONS = {camera: 'camera', microphone: 'microphone', location: 'location-dot'};

/** The permissions of `needs` that are refused, or null until the system has answered. */
function useRefused(needs) {
  const {permissions, lifecycle} = useServices();
  const [refused, setRefused] = useState(null);
  const names = needs.join();

  useEffect(() => {
    // The system shows one prompt at a time, and each prompt sends the app to the back.
    const inTurn = createTurns();
    const review = isGranted =>
      inTurn(async () => {
        const missing = [];
        for (const name of names.split(',')) {
          if (!(await isGranted(name))) missing.push(name);
        }
        setRefused(missing);
      });
    review(permissions.request);
    return lifecycle.watch(active => active && review(permissions.isGranted));
  }, [names, permissions, lifecycle]);

  return refused;
}

/** Asks for the permissions in `needs`, and shows its children only once all are granted. */
export default function PermissionGate({needs, title, children}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const refused = useRefused(needs);
  if (refused?.length === 0) return children;
  return (
    <Screen title={title}>
      {refused ? (
        <Card>
          <StateView
            icon={ICONS[refused[0]]}
            tone="warning"
            title={t('common.permission.title')}
            text={refused.map(name => t(`common.permission.${name}`)).join('\n')}
            action={{
              title: t('common.permission.openSettings'),
              icon: 'gear',
              onPress: permissions.openSettings,
            }}
          />
        </Card>
      ) : (
        <StateView loading />
      )}
    </Screen>
  );
}
