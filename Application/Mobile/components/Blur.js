import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeJobError} from '../tools/describeJobError';
import {clips, recordings} from '../tools/libraryStore';
import {useServices} from '../tools/ServicesContext';
import ChooseSource from './Blur/ChooseSource';
import Review from './Blur/Review';
import useScan from './Blur/useScan';
import Button from './Common/Button';
import JobState from './Common/JobState';
import Screen from './Common/Screen';
import StateView from './Common/StateView';
import useQuotaGate from './Common/useQuotaGate';

const nameOf = find => (find.length > 1 ? 'both' : find[0]);

function choiceOfClip(clipId) {
  const {recordingId, startSec, endSec} = clips.get(clipId);
  const part = clipId === recordingId ? {} : {fromSec: startSec, toSec: endSec};
  return {uri: recordings.get(recordingId).fileUri, recordingId, ...part};
}

function Chosen({choice, find, header, onLeave, onCancel}) {
  const {t} = useTranslation();
  const {job, scan, retry} = useScan(choice, find);
  if (scan) return <Review {...scan} find={find} kicker={header.title} onAnother={onLeave} />;
  return (
    <Screen {...header}>
      {job.error ? (
        <StateView
          icon="circle-exclamation"
          tone="danger"
          title={t('blur.scanFailed')}
          text={describeJobError(job.error)}
          action={{title: t('blur.chooseAnother'), onPress: onLeave}}>
          <Button variant="plain" title={t('common.retry')} onPress={retry} />
        </StateView>
      ) : (
        <JobState
          icon="magnifying-glass"
          title={t(`blur.finding.${nameOf(find)}`)}
          label={t('blur.scanning')}
          job={job}
          onCancel={onCancel}
        />
      )}
    </Screen>
  );
}

/** Plate Blur and Face Blur: choose a file, find what to mask, review it and export a copy. */
export default function Blur({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {detector} = useServices();
  const mayUse = useQuotaGate();
  const [find, setFind] = useState(params.find);
  const [choice, setChoice] = useState(null);
  const header = {
    kicker: t('blur.kicker'),
    title: t(`blur.title.${nameOf(find)}`),
  };

  useEffect(() => {
    // A fault in warming up shows again, with its cause, in the scan.
    detector.warm(find).catch(() => {});
  }, [detector, find]);

  useEffect(() => {
    if (params.clipId) {
      mayUse().then(allowed =>
        allowed ? setChoice(choiceOfClip(params.clipId)) : navigation.goBack(),
      );
    }
  }, [params.clipId, mayUse, navigation]);

  if (choice) {
    const leave = () => setChoice(null);
    const cancel = params.clipId ? () => navigation.goBack() : leave;
    return <Chosen choice={choice} find={find} header={header} onLeave={leave} onCancel={cancel} />;
  }
  return (
    <Screen {...header} scroll={false}>
      <ChooseSource
        find={find}
        onFindChange={setFind}
        onFile={({uri}) => setChoice({uri})}
        onClip={clipId => setChoice(choiceOfClip(clipId))}
      />
    </Screen>
  );
}
