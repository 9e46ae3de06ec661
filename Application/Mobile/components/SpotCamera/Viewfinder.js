import {checkSubmission, MAX_PHOTOS} from '@kerbsight/rules';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space} from '../../constants/theme';
import {describeProblem} from '../../tools/contribute/describeProblem';
import {addPhoto, PRIVATE_THINGS, usePhotoErrors} from '../../tools/contribute/draftPhotos';
import {drafts} from '../../tools/contribute/drafts';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import StateView from '../Common/StateView';
import useAction from '../Common/useAction';
import Counter from '../Contribute/Counter';
import PhotoTile from '../Contribute/PhotoTile';
import Shutter from './Shutter';

const SUBJECTS = ['spaces', 'sign', 'entrance'];

function adviceFor(photos, check) {
  if (photos.length >= MAX_PHOTOS) return {name: 'full', tone: 'neutral'};
  if (check.duplicatePhotoIds.includes(photos.at(-1)?.id)) {
    return {name: 'duplicate', tone: 'warning'};
  }
  const subject = SUBJECTS[photos.length - check.duplicatePhotoIds.length];
  return {name: subject ?? 'enough', tone: 'neutral'};
}

export default function Viewfinder({draftId}) {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const {width, height} = useWindowDimensions();
  const {fields, photos} = drafts.use(({byId}) => byId[draftId]);
  const errors = usePhotoErrors();
  const camera = useRef(null);
  const [status, setStatus] = useState('opening');
  const {busy, failure, run} = useAction();
  const check = checkSubmission({...fields, photos});
  const advice = adviceFor(photos, check);
  const [wide, last] = [width > height, photos.at(-1)];

  useEffect(() => {
    // A fault here shows again, with its message, when the first photo is blurred.
    services.detector.warm(PRIVATE_THINGS).catch(() => {});
  }, [services]);

  async function shoot() {
    const {uri} = await camera.current.takePicture();
    await addPhoto(services, draftId, {uri, capturedInApp: true});
  }

  return (
    <SafeAreaView style={[styles.screen, wide && styles.sideBySide]}>
      <View style={styles.picture}>
        {focused && status !== 'failed' && (
          <services.camera.View
            ref={camera}
            mode="picture"
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.top}>
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Counter of="photos" check={check} />
        </View>
        {status === 'failed' ? (
          <StateView
            icon="camera"
            tone="danger"
            title={t('contribute.camera.failed')}
            text={t('contribute.camera.failedText')}
            action={{title: t('common.retry'), onPress: () => setStatus('opening')}}
          />
        ) : (
          <Banner
            tone={failure ? 'danger' : advice.tone}
            text={failure ? describeProblem(failure.error) : t(`contribute.camera.${advice.name}`)}
          />
        )}
      </View>
      <View style={[styles.controls, !wide && styles.sideBySide]}>
        <View style={styles.side}>
          {last && (
            <PhotoTile photo={last} number={photos.length} check={check} error={errors[last.id]} />
          )}
        </View>
        <Shutter
          disabled={status !== 'ready' || Boolean(busy) || photos.length >= MAX_PHOTOS}
          onPress={() => run('shoot', shoot)}
        />
        <Button
          variant="secondary"
          title={t('common.done')}
          onPress={() => navigation.goBack()}
          style={styles.side}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.ground, flex: 1},
  sideBySide: {flexDirection: 'row'},
  picture: {
    backgroundColor: colors.black,
    flex: 1,
    justifyContent: 'space-between',
    padding: space.lg,
  },
  top: {alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between'},
  controls: {
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 84 + 2 * space.lg,
    padding: space.lg,
  },
  side: {paddingHorizontal: 0, width: 84},
});
