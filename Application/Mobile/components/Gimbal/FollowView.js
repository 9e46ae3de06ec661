import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, target} from '../../constants/theme';
import {useGimbalSettings} from '../../tools/live/liveSettings';
import Button from '../Common/Button';
import DrivingScreen from '../Common/Live/DrivingScreen';
import LiveCamera from '../Common/Live/LiveCamera';
import StatusRow from '../Common/Live/StatusRow';
import useIsLandscape from '../Common/Live/useIsLandscape';
import Pills from '../Common/Pills';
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
  const landscape = useIsLandscape();
  const kind = useGimbalSettings(settings => settings.kind);
  const follow = useGimbalFollow();
  const {link, name, following} = follow;
  const [pace, setPace] = useState('starting');
  const [isAdjusting, setIsAdjusting] = useState(false);
  // In landscape, a followed person's face is at the top, in the middle.
  const aside = landscape && link === 'connected';

  if (link === 'unsupported') return <NotSupported />;
  const picture = (
    <>
      <LiveCamera onPicture={follow.analyse} onPace={setPace} />
      <Targets
        kind={kind}
        picture={['live', 'slow'].includes(pace) ? follow.picture : null}
        targetBox={follow.targetBox}
        onChoose={follow.choose}
      />
    </>
  );

  return (
    <>
      <DrivingScreen picture={picture}>
        <StatusRow
          aside={aside}
          tone={LINK_TONES[link]}
          label={[t(`gimbal.link.${link}`), !following && name].filter(Boolean).join(' · ')}
          action={{
            icon: 'sliders',
            label: t('gimbal.steering.title'),
            onPress: () => setIsAdjusting(true),
          }}
        />
        <FollowNotice follow={follow} pace={pace} aside={aside} />
        <View style={[styles.foot, landscape && styles.across]}>
          <Pills
            label={t('gimbal.target')}
            options={Object.entries(KIND_ICONS).map(([value, icon]) => ({
              value,
              icon,
              label: t(`gimbal.kind.${value}`),
            }))}
            height={target.driving}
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
      </DrivingScreen>
      {isAdjusting && <SteeringDialog onClose={() => setIsAdjusting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  foot: {gap: space.md, marginTop: 'auto', pointerEvents: 'box-none'},
  across: {alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between'},
  kinds: {flexShrink: 1, justifyContent: 'center'},
  // A disabled button is see-through.
  backing: {backgroundColor: colors.card, borderRadius: radius.pill},
  start: {borderRadius: radius.pill, minHeight: target.driving, minWidth: 200},
});
