import {useTranslation} from 'react-i18next';
import {useSettings} from '../tools/settingsStore';
import ChoiceRow from './Common/ChoiceRow';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import RecorderSettings from './Record/RecorderSettings';
import WarningSettings from './Warning/WarningSettings';

export default function Settings({navigation}) {
  const {t} = useTranslation();
  const language = useSettings(settings => settings.language);
  return (
    <Screen kicker={t('common.appName')} title={t('settings.title')}>
      <RecorderSettings />
      <WarningSettings />
      <Section title={t('settings.general')}>
        <ChoiceRow
          icon="language"
          title={t('settings.language')}
          value={language}
          onChange={next => useSettings.setState({language: next})}
          options={[
            {value: 'system', label: t('settings.systemLanguage')},
            {value: 'en', label: 'English'},
            {value: 'zh', label: '简体中文'},
          ]}
        />
        <Row
          icon="stethoscope"
          title={t('settings.check.title')}
          subtitle={t('settings.check.hint')}
          onPress={() => navigation.navigate('DeviceCheck')}
        />
        <Row
          icon="circle-info"
          title={t('settings.about.title')}
          subtitle={t('settings.about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
