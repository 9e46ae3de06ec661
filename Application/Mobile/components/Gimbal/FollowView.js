import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, radius, space, target} from '../../constants/theme';
import {useGimbalSettings} from '../../tools/live/liveSettings';
import Button from '../Common/Button';
import LiveCamera from '../Common/Live/LiveCamera';
import StatusRow from '../Common/Live/StatusRow';
import Pills from '../Common/Pills';
import useDrivingScreen from '../Common/useDrivingScreen';
import FollowNotice from './FollowNotice';
import NotSupported from './NotSupported';
import SteeringDialog from './SteeringDialog';
import Targets from './Targets';
import useGimbalFollow from './useGimbalFollow';

const KIND_ICONS = {face: 'face-smile', vehicle: 'car-rear', person: 'person'};
const LINK_TONES = {
  searching: 'warning',
  connected: 'success',
  disconnected: 'danger',
  failed: 'danger',
};

export default function FollowView() {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const kind = useGimbalSettings(settings => settings.kind);
  const follow = useGimbalFollow();
  const {link, name, following} = follow;
  const [pace, setPace] = useState('starting');
  const [isAdjusting, setIsAdjusting] = useState(false);
  useDrivingScreen();

  if (link === 'unsupported') return <NotSupported />;
  return (
    <View style={styles.screen}>
      <LiveCamera onPicture={follow.analyse} onPace={setPace} />
      <Targets
        kind={kind}
        picture={['live', 'slow'].includes(pace) ? follow.picture : null}
        targetBox={follow.targetBox}
        onChoose={follow.choose}
      />
      <SafeAreaView style={styles.overlay}>
        <StatusRow
          tone={LINK_TONES[link]}
          label={[t(`gimbal.link.${link}`), name].filter(Boolean).join(' · ')}
          action={{
            icon: 'sliders',
            label: t('gimbal.steering.title'),
            onPress: () => setIsAdjusting(true),
          }}
        />
        <FollowNotice follow={follow} pace={pace} />
        <View style={[styles.foot, width > height && styles.across]}>
          <Pills
            label={t('gimbal.target')}
            options={Object.entries(KIND_ICONS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`gimbal.kind.${value}`),
            }))}
            value={kind}
            onChange={follow.setKind}
            style={styles.kinds}
          />
          <View style={styles.backing}>
            <Button
              title={t(following ? 'gimbal.stop' : 'gimbal.start')}
              icon={following ? 'stop' : 'crosshairs'}
              variant={following ? 'danger' : 'primary'}
              disabled={link !== 'connected'}
              onPress={following ? follow.stop : follow.start}
              style={styles.start}
            />
          </View>
        </View>
      </SafeAreaView>
      {isAdjusting && <SteeringDialog onClose={() => setIsAdjusting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black, flex: 1},
  overlay: {flex: 1, gap: space.sm, padding: space.lg, pointerEvents: 'box-none'},
  foot: {gap: space.md, marginTop: 'auto', pointerEvents: 'box-none'},
  across: {alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between'},
  kinds: {flexShrink: 1, justifyContent: 'center'},
  // A disabled button is see-through.
  backing: {backgroundColor: colors.card, borderRadius: radius.pill},
  start: {borderRadius: radius.pill, minHeight: target.driving, minWidth: 200},
});
