import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {runBlurJob} from '../../tools/blur/blurJobs';
import {KIND_OF} from '../../tools/blur/findMasks';
import {confirm} from '../../tools/dialogStore';
import {useServices} from '../../tools/ServicesContext';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import IconButton from '../Common/IconButton';
import JobFailure from '../Common/JobFailure';
import JobState from '../Common/JobState';
import Screen from '../Common/Screen';
import useJob from '../Common/useJob';
import useQuotaGate from '../Common/useQuotaGate';
import Editor from './Editor';
import Result from './Result';
import useReview from './useReview';

/** A scanned file, from review through export to the result. The edits outlive a failed export. */
export default function Review({source, tracks, find, kicker, onAnother}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const mayUse = useQuotaGate();
  const review = useReview(source, tracks, find);
  const job = useJob();
  const [exportedUri, setExportedUri] = useState();
  const kind = KIND_OF[find[0]];
  const {fromSec, toSec} = review.trim;

  usePreventRemove(!exportedUri && (review.isEdited || job.running), async ({data}) => {
    const question = {
      title: t('blur.leave.title'),
      text: t('blur.leave.text'),
      confirmTitle: t('blur.leave.discard'),
    };
    if (await confirm({...question, danger: true})) navigation.dispatch(data.action);
  });

  async function exportCopy() {
    if (!(await mayUse())) return;
    const trimmed = fromSec > 0 || toSec < source.durationSec;
    const edit = {
      tracks: review.tracks,
      ...review.look,
      mute: review.mute,
      ...(trimmed && {fromSec, toSec}),
    };
    review.select(null);
    setExportedUri(
      await job.run(options => runBlurJob(services, {source, mode: kind, edit}, options)),
    );
  }

  if (exportedUri) {
    return (
      <Result
        uri={exportedUri}
        isVideo={source.type === 'video'}
        durationSec={toSec - fromSec}
        kicker={kicker}
        onEdit={() => setExportedUri()}
        onAnother={onAnother}
      />
    );
  }
  if (job.running) {
    return (
      <Screen kicker={kicker} title={t('blur.export')}>
        <JobState
          icon="wand-magic-sparkles"
          title={t('blur.exportingTitle')}
          label={t('blur.exporting')}
          job={job}
        />
      </Screen>
    );
  }

  const soundBlocks = Boolean(source.unsupportedAudio) && !review.mute;
  const ready =
    !soundBlocks &&
    review.tracks.some(track => !track.keep) &&
    !review.following &&
    !review.search.running;
  return (
    <Screen
      kicker={kicker}
      title={t('blur.review')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="rotate-left"
            label={t('blur.undo')}
            disabled={!review.canUndo}
            onPress={() => review.dispatch({type: 'undo'})}
          />
          <Button title={t('blur.export')} disabled={!ready} onPress={exportCopy} />
        </>
      }>
      <Editor
        source={source}
        review={review}
        kind={kind}
        notice={
          <>
            {soundBlocks && (
              <Banner
                tone="warning"
                text={t('blur.soundUnsupported', {codec: source.unsupportedAudio})}
                action={{title: t('blur.mute'), onPress: () => review.setMute(true)}}
              />
            )}
            {job.error && <JobFailure title={t('blur.exportFailed')} error={job.error} />}
          </>
        }
      />
    </Screen>
  );
}
