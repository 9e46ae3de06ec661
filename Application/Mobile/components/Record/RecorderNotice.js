import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecorderSettings} from '../../tools/recorder/recorderSettings';
import Notice from '../Common/Live/Notice';

/** Says why nothing, or no sound, is being recorded. */
export default function RecorderNotice({recorder: {problem, running, setup}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const muted = useRecorderSettings(settings => settings.muted);

  if (problem) {
    const toVideos = {
      title: t('record.openVideos'),
      onPress: () => navigation.popTo('Tabs', {screen: 'Videos'}),
    };
    return (
      <Notice
        tone="danger"
        title={t('record.notRecording')}
        text={t(
          problem === 'camera' && !running
            ? 'record.cameraUnavailable'
            : `record.problem.${problem}`,
        )}
        action={problem === 'full' && !running && toVideos}
      />
    );
  }
  return (
    setup.isMicrophoneBusy &&
    !muted && <Notice tone="warning" icon="microphone-slash" text={t('record.silent')} />
  );
}
