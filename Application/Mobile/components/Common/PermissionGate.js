import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {useServices} from '../../tools/ServicesContext';
import {createTurns} from '../../tools/turns';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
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
  // The answer mostly comes within a frame or two, so anything drawn here would only flash.
  if (!refused) return null;
  if (refused.length === 0) return children;
  const openSettings = (
    <Button
      icon="gear"
      title={t('common.permission.openSettings')}
      onPress={permissions.openSettings}
    />
  );
  return (
    <Screen title={title} footer={openSettings}>
      <View style={styles.middle}>
        <StateView icon="lock" tone="warning" title={t('common.permission.title')} />
        <Card>
          {refused.map(name => (
            <View key={name} style={styles.need}>
              <Icon name={ICONS[name]} color={colors.warning} style={styles.icon} />
              <AppText style={styles.reason}>{t(`common.permission.${name}`)}</AppText>
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {marginVertical: 'auto'},
  need: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  icon: {textAlign: 'center', width: 24},
  reason: {flex: 1},
});
