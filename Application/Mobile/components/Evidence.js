import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeJobError} from '../tools/describeJobError';
import {describeClip} from '../tools/library/describeClip';
import {clips, recordings} from '../tools/libraryStore';
import {useServices} from '../tools/ServicesContext';
import {prepareEvidence} from '../tools/violations/evidence';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import Button from './Common/Button';
import IconButton from './Common/IconButton';
import JobProgress from './Common/JobProgress';
import Screen from './Common/Screen';
import useJob from './Common/useJob';
import useScanPause from './Common/useScanPause';
import Choices from './Evidence/Choices';
import Files from './Evidence/Files';
import HandOver from './Evidence/HandOver';
import useEvidencePlan from './Evidence/useEvidencePlan';

function PrepareBar({job, onPrepare}) {
  const {t} = useTranslation();
  if (job.running) return <JobProgress label={t('evidence.preparing')} job={job} />;
  return (
    <>
      {job.error && (
        <Banner
          tone="danger"
          text={
            job.error.code === 'doesNotFit' ? t('evidence.doesNotFit') : describeJobError(job.error)
          }
        />
      )}
      <Button icon="file-shield" title={t('evidence.prepare')} onPress={onPrepare} />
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
  useScanPause();

  async function prepare() {
    plan.trim.playback.pause();
    setEvidence(await job.run(options => prepareEvidence(services, plan.request, options)));
  }

  return (
    <Screen
      // Each step starts at its top.
      key={evidence ? 'files' : 'choices'}
      kicker={describeClip(clip, recording).name}
      title={t('evidence.title')}
      actions={
        evidence && (
          <IconButton icon="sliders" label={t('evidence.change')} onPress={() => setEvidence()} />
        )
      }
      footer={
        evidence ? <HandOver evidence={evidence} /> : <PrepareBar job={job} onPrepare={prepare} />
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
