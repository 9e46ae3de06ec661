import {useTranslation} from 'react-i18next';
import Filmstrip from '../Common/Player/Filmstrip';
import RangeField from '../Common/Player/RangeField';
import SwitchRow from '../Common/SwitchRow';

export default function TrimPanel({source, playback, review: {trim, setTrim, mute, setMute}}) {
  const {t} = useTranslation();
  return (
    <>
      <RangeField
        label={t('blur.trimLength', {seconds: (trim.toSec - trim.fromSec).toFixed(1)})}
        value={trim}
        limits={source.range}
        playback={playback}
        onChange={setTrim}>
        <Filmstrip {...source.range} locate={sec => ({uri: source.uri, sec})} />
      </RangeField>
      {source.hasAudio && (
        <SwitchRow icon="volume-xmark" title={t('blur.mute')} value={mute} onChange={setMute} />
      )}
    </>
  );
}
