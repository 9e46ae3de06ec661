import {useTranslation} from 'react-i18next';
import {useSettings} from '../tools/settingsStore';
import ChoiceRow from './Common/ChoiceRow';
import Screen from './Common/Screen';
import Section from './Common/Section';
import features from './Main/features';

export default function Settings() {
  const {t} = useTranslation();
  const language = useSettings(settings => settings.language);
  return (
    <Screen kicker={t('common.appName')} title={t('settings.title')}>
      {features.map(
        ({SettingsSection}, index) => SettingsSection && <SettingsSection key={index} />,
      )}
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
      </Section>
    </Screen>
  );
}
