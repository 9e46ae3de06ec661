import {MAX_PHOTOS} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../../constants/theme';
import {describeProblem} from '../../tools/contribute/describeProblem';
import {
  addPhoto,
  photoKey,
  removePhoto,
  retryPhoto,
  usePhotoErrors,
} from '../../tools/contribute/draftPhotos';
import {confirm} from '../../tools/dialogStore';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Field from '../Common/Field';
import useAction from '../Common/useAction';
import Counter from './Counter';
import PhotoTile from './PhotoTile';

export default function PhotosField({draft: {id: draftId, photos}, check, error}) {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const errors = usePhotoErrors();
  const {failure, run} = useAction();
  const width = Math.floor((useWindowDimensions().width - 2 * space.lg - 2 * space.sm) / 3);
  const room = MAX_PHOTOS - photos.length;
  const failed = photos.find(photo => errors[photo.id]);

  const acceptOrdinary = () =>
    confirm({
      title: t('contribute.gallery.title'),
      text: t('contribute.gallery.text'),
      confirmTitle: t('contribute.gallery.accept'),
    });

  async function addFromGallery() {
    if (check.galleryPhotoIds.length === 0 && !(await acceptOrdinary())) return;
    const picked = await services.picker.pick({types: ['photo'], multiple: true});
    if (picked.length > room) notify(t('contribute.photos.full', {max: MAX_PHOTOS}), 'warning');
    for (const {uri} of picked.slice(0, room)) {
      await addPhoto(services, draftId, {uri, capturedInApp: false});
    }
  }

  return (
    <Field
      label={t('contribute.fields.photos')}
      aside={<Counter of="photos" check={check} />}
      hint={
        room
          ? t(photos.length ? 'contribute.photos.reviewHint' : 'contribute.photos.hint')
          : t('contribute.photos.full', {max: MAX_PHOTOS})
      }
      error={failure ? describeProblem(failure.error) : error}>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photoKey(photo)}
              photo={photo}
              number={index + 1}
              check={check}
              error={errors[photo.id]}
              onOpen={photo.uri && (() => navigation.navigate('SpotPhoto', {draftId, photo}))}
              onRemove={() => run('remove', () => removePhoto(services, draftId, photoKey(photo)))}
              style={{width}}
            />
          ))}
        </View>
      )}
      {failed && (
        <Banner
          tone="danger"
          title={t('contribute.photos.failed', {number: photos.indexOf(failed) + 1})}
          text={describeProblem(errors[failed.id])}
          action={{title: t('common.retry'), onPress: () => retryPhoto(services, draftId, failed)}}
        />
      )}
      {room > 0 && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon="camera"
            title={t('contribute.photos.take')}
            onPress={() => navigation.navigate('SpotCamera', {draftId})}
            style={styles.take}
          />
          <Button
            variant="plain"
            icon="images"
            title={t('contribute.gallery.button')}
            onPress={() => run('gallery', addFromGallery)}
            style={styles.gallery}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  take: {flexGrow: 9},
  gallery: {flexGrow: 1},
});
