import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeProblem} from '../tools/contribute/describeProblem';
import {PRIVATE_THINGS, renderPhoto} from '../tools/contribute/draftPhotos';
import {useServices} from '../tools/ServicesContext';
import Editor from './Blur/Editor';
import useReview from './Blur/useReview';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Screen from './Common/Screen';
import {CompactText} from './Common/textSize';
import useAction from './Common/useAction';
import useLeaveWhen from './Common/useLeaveWhen';
import useDiscardGuard from './Contribute/useDiscardGuard';

const sourceOf = ({sourceUri, width, height}) => ({
  type: 'photo',
  uri: sourceUri,
  width,
  height,
  range: {fromSec: 0, toSec: 0},
});

/** A spot photo as it will be uploaded, in the blur editor. */
export default function SpotPhoto({route}) {
  const {t} = useTranslation();
  const services = useServices();
  const {draftId, photo} = route.params;
  const source = useMemo(() => sourceOf(photo), [photo]);
  const review = useReview(source, photo.tracks, PRIVATE_THINGS);
  const {busy, failure, run} = useAction();
  const [saved, setSaved] = useState(false);
  const {setLook} = review;
  useLeaveWhen(saved);

  useEffect(() => {
    if (photo.look) setLook(photo.look);
  }, [photo, setLook]);

  useDiscardGuard({
    unsaved: !saved && (review.canUndo || Boolean(busy)),
    held: busy,
    title: t('contribute.review.discardTitle'),
  });

  async function save() {
    await renderPhoto(services, draftId, photo, review);
    setSaved(true);
  }

  return (
    <Screen
      scroll={false}
      title={t('contribute.review.title')}
      actions={
        <Button title={t('common.save')} busy={Boolean(busy)} onPress={() => run('save', save)} />
      }>
      <Editor
        source={source}
        review={review}
        kind="plate"
        notice={
          failure ? (
            <Banner tone="danger" text={describeProblem(failure.error)} />
          ) : (
            !review.selected && (
              <CompactText>
                <AppText variant="caption">{t('contribute.review.hint')}</AppText>
              </CompactText>
            )
          )
        }
      />
    </Screen>
  );
}
