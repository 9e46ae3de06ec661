import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeClip} from '../tools/library/describeClip';
import {clips, recordings} from '../tools/libraryStore';
import {useServices} from '../tools/ServicesContext';
import {prepareEvidence} from '../tools/violations/evidence';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import Button from './Common/Button';
import IconButton from './Common/IconButton';
import JobFailure from './Common/JobFailure';
import JobState from './Common/JobState';
import Screen from './Common/Screen';
import useJob from './Common/useJob';
import useScanPause from './Common/useScanPause';
import Choices from './Evidence/Choices';
import Files from './Evidence/Files';
import HandOver from './Evidence/HandOver';
import useEvidencePlan from './Evidence/useEvidencePlan';

function PrepareBar({error, disabled, onPrepare}) {
  const {t} = useTranslation();
  return (
    <>
      {error?.code === 'doesNotFit' ? (
        <Banner tone="danger" text={t('evidence.doesNotFit')} />
      ) : (
        error && <JobFailure error={error} />
      )}
      <Button
        icon="file-shield"
        title={t('evidence.prepare')}
        disabled={disabled}
        onPress={onPrepare}
      />
    </>
  );
}

export default function Evidence({route: {params}}) {
  const {t} = useTranslation();
  const services = useServices();
  const clip = clips.get(params.clipId);
  const recording = recordings.use(table => table.byId[clip.recordingId]);
  const plan = useEvidencePlan(clip, recording, params.subject);
  const job = useJob();
  const [evidence, setEvidence] = useState();
  const header = {kicker: describeClip(clip, recording).name, title: t('evidence.title')};
  useScanPause();

  async function prepare() {
    plan.trim.playback.pause();
    const request = {outline: plan.outline, maxBytes: plan.megabytes * 1e6};
    setEvidence(await job.run(options => prepareEvidence(services, request, options)));
  }

  if (job.running) {
    return (
      <Screen {...header}>
        <JobState
          icon="file-shield"
          title={t('evidence.preparingTitle')}
          label={t('evidence.preparing')}
          job={job}
        />
      </Screen>
    );
  }

  return (
    <Screen
      // Each step starts at its top.
      key={evidence ? 'files' : 'choices'}
      {...header}
      actions={
        evidence && (
          <IconButton icon="sliders" label={t('evidence.change')} onPress={() => setEvidence()} />
        )
      }
      footer={
        evidence ? (
          <HandOver evidence={evidence} />
        ) : (
          <PrepareBar error={job.error} disabled={!plan.outline} onPrepare={prepare} />
        )
      }>
      {!evidence && <Choices plan={plan} size={params.size} />}
      <Banner
        tone="warning"
        icon="eye"
        title={t('evidence.unblurred')}
        text={t('evidence.unblurredText')}
      />
      {evidence && <Files evidence={evidence} />}
      <AppText variant="caption">{t('evidence.statement')}</AppText>
    </Screen>
  );
}
