import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import {useIsVip} from '../../tools/entitlementStore';
import {notify} from '../../tools/notify';
import {useUsesLeft} from '../../tools/quotaStore';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import FileImage from '../Common/FileImage';
import Timeline from '../Common/Player/Timeline';
import TransportBar from '../Common/Player/TransportBar';
import usePlayback from '../Common/Player/usePlayback';
import VideoSurface from '../Common/Player/VideoSurface';
import Screen from '../Common/Screen';
import {CompactText} from '../Common/textSize';

/** The exported file itself, to check and to share. */
export default function Result({uri, isVideo, durationSec, kicker, onEdit, onAnother}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useServices();
  const playback = usePlayback(isVideo ? uri : null, {toSec: durationSec});
  const vip = useIsVip();
  const left = useUsesLeft();
  return (
    <Screen
      kicker={kicker}
      title={t('blur.saved')}
      back={false}
      scroll={false}
      actions={
        <Button variant="plain" title={t('common.done')} onPress={() => navigation.goBack()} />
      }
      footer={
        <>
          <Button
            icon="share-nodes"
            title={t('common.share')}
            onPress={() => sharing.share(uri).catch(() => notify(t('blur.shareFailed'), 'danger'))}
          />
          <View style={styles.next}>
            <Button
              variant="secondary"
              title={t('blur.editAgain')}
              onPress={onEdit}
              style={styles.half}
            />
            <Button
              variant="secondary"
              title={t('blur.another')}
              onPress={onAnother}
              style={styles.half}
            />
          </View>
        </>
      }>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          {isVideo ? (
            <VideoSurface playback={playback} />
          ) : (
            <FileImage
              uri={uri}
              label={t('blur.result')}
              contentFit="contain"
              style={styles.picture}
            />
          )}
        </View>
      </View>
      <View style={styles.below}>
        {isVideo && <TransportBar playback={playback} toSec={durationSec} />}
        {isVideo && <Timeline playback={playback} toSec={durationSec} />}
        <CompactText>
          <Banner
            tone="success"
            title={t('blur.savedTo')}
            text={vip ? t('blur.originalKept') : t('blur.originalKeptUses', {count: left})}
          />
        </CompactText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {backgroundColor: colors.black, flex: 1},
  below: {gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md},
  next: {flexDirection: 'row', gap: space.sm},
  half: {flex: 1},
});
