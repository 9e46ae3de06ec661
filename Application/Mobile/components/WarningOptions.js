import {useTranslation} from 'react-i18next';
import Screen from './Common/Screen';
import WarningSettings from './Warning/WarningSettings';

export default function WarningOptions() {
  const {t} = useTranslation();
  return (
    <Screen kicker={t('warning.title')} title={t('settings.title')}>
      <WarningSettings isAlone />
    </Screen>
  );
}
