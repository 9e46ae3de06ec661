import {useTranslation} from 'react-i18next';
import {describeClip} from '../tools/library/describeClip';
import {clips, recordings} from '../tools/libraryStore';
import {notify} from '../tools/notify';
import {saveViolationClip, trimAround} from '../tools/violations/violationClips';
import TrimPlayer from './ClipDetail/TrimPlayer';
import useTrim from './ClipDetail/useTrim';
import {vehicleName} from './ClipDetail/vehicleName';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Screen from './Common/Screen';
import useAction from './Common/useAction';

export default function ViolationClip({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {subject} = params;
  const clip = clips.get(params.clipId);
  const recording = recordings.use(table => table.byId[clip.recordingId]);
  const trim = useTrim(
    recording,
    trimAround(subject, {fromSec: clip.startSec, toSec: clip.endSec}),
  );
  const action = useAction();

  const save = () =>
    action.run('save', async () => {
      const saved = await saveViolationClip(recording.id, trim.range, subject);
      notify(t('clip.trim.saved'));
      navigation.replace('ClipDetail', {clipId: saved.id});
    });

  return (
    <Screen
      kicker={
        subject.plateText ? vehicleName(subject.plateText) : describeClip(clip, recording).name
      }
      title={t('clip.trim.title')}
      footer={
        <>
          {action.failure && <Banner tone="danger" text={t('clip.trim.failed')} />}
          <Button
            icon="flag"
            title={t('clip.trim.save')}
            busy={Boolean(action.busy)}
            onPress={save}
          />
        </>
      }>
      <TrimPlayer trim={trim} subject={subject} size={params.size} />
      <Banner icon="lock" text={t('clip.trim.note')} />
      <AppText variant="caption">{t('clip.trim.statement')}</AppText>
    </Screen>
  );
}
