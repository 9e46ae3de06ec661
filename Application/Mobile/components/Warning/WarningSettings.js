import {useTranslation} from 'react-i18next';
import {useWarningSettings} from '../../tools/live/liveSettings';
import {useServices} from '../../tools/ServicesContext';
import IconButton from '../Common/IconButton';
import Row from '../Common/Row';
import Section from '../Common/Section';
import SwitchRow from '../Common/SwitchRow';

export default function WarningSettings({isAlone}) {
  const {t, i18n} = useTranslation();
  const {speech} = useServices();
  const early = useWarningSettings(settings => settings.early);
  return (
    <Section title={!isAlone && t('warning.title')} note={t('warning.settings.note')}>
      <SwitchRow
        icon="gauge-high"
        title={t('warning.settings.early')}
        subtitle={t('warning.settings.earlyText')}
        value={early}
        onChange={value => useWarningSettings.setState({early: value})}
      />
      <Row
        icon="volume-high"
        title={t('warning.settings.voice')}
        subtitle={t('warning.settings.voiceText')}>
        <IconButton
          icon="play"
          label={t('warning.settings.play')}
          onPress={() => speech.say(t('warning.spoken.alert'), i18n.language)}
        />
      </Row>
    </Section>
  );
}
