import {useTranslation} from 'react-i18next';
import {formatMoment} from '../../tools/format';
import AppText from '../Common/AppText';
import RangeField from '../Common/Player/RangeField';
import SwitchRow from '../Common/SwitchRow';

export default function TrimPanel({source, playback, review: {trim, setTrim, mute, setMute}}) {
  const {t} = useTranslation();
  return (
    <>
      <RangeField
        label={t('blur.trimRange')}
        value={trim}
        min={source.range.fromSec}
        max={source.range.toSec}
        onChange={(range, movedSec) => {
          setTrim(range);
          playback.pause();
          playback.seek(movedSec);
        }}
      />
      <AppText variant="caption" numeric>
        {t('blur.trimLength', {length: formatMoment(trim.toSec - trim.fromSec)})}
      </AppText>
      {source.hasAudio && (
        <SwitchRow icon="volume-xmark" title={t('blur.mute')} value={mute} onChange={setMute} />
      )}
    </>
  );
}
