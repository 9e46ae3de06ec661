import {useTranslation} from 'react-i18next';
import {formatBytes} from '../../tools/format';
import {IMPACT_G} from '../../tools/recorder/impact';
import {
  BITRATES,
  bytesPerSec,
  CAPS_GB,
  useRecorderSettings,
} from '../../tools/recorder/recorderSettings';
import ChoiceRow from '../Common/ChoiceRow';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';
import {AUTO_DIM_SEC} from './useDimming';

const QUALITIES = Object.keys(BITRATES).map(value => ({
  value,
  label: value === '2160p' ? '4K' : value,
}));

export default function RecorderSettings() {
  const {t} = useTranslation();
  const settings = useRecorderSettings();
  const setting = name => ({
    value: settings[name],
    onChange: value => useRecorderSettings.setState({[name]: value}),
  });
  return (
    <Section title={t('record.settings.title')} note={t('record.settings.note')}>
      <ChoiceRow
        icon="video"
        title={t('record.settings.quality')}
        subtitle={t('record.settings.qualityText', {
          size: formatBytes(3600 * bytesPerSec(settings.quality)),
        })}
        options={QUALITIES}
        {...setting('quality')}
      />
      <SwitchRow
        icon="microphone"
        title={t('record.settings.sound')}
        value={!settings.muted}
        onChange={hasSound => useRecorderSettings.setState({muted: !hasSound})}
      />
      <SwitchRow
        icon="bolt"
        title={t('record.settings.autoStart')}
        subtitle={t('record.settings.autoStartText')}
        {...setting('autoStart')}
      />
      <SwitchRow
        icon="moon"
        title={t('record.settings.autoDim')}
        subtitle={t('record.settings.autoDimText', {seconds: AUTO_DIM_SEC})}
        {...setting('autoDim')}
      />
      <ChoiceRow
        icon="car-burst"
        title={t('record.settings.sensitivity')}
        subtitle={t(`record.settings.levelText.${settings.sensitivity}`)}
        options={['off', ...Object.keys(IMPACT_G)].map(value => ({
          value,
          label: t(`record.settings.level.${value}`),
        }))}
        {...setting('sensitivity')}
      />
      <ChoiceRow
        icon="sd-card"
        title={t('record.settings.cap')}
        options={[
          {value: null, label: t('record.settings.noCap')},
          ...CAPS_GB.map(value => ({value, label: `${value} GB`})),
        ]}
        {...setting('capGb')}
      />
    </Section>
  );
}
