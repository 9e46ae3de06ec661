import {useTranslation} from 'react-i18next';
import Screen from '../Common/Screen';
import StateView from '../Common/StateView';

export default function NotSupported() {
  const {t} = useTranslation();
  return (
    <Screen kicker={t('gimbal.kicker')} title={t('gimbal.title')}>
      <StateView
        icon="link-slash"
        tone="neutral"
        title={t('gimbal.link.unsupported')}
        text={t('gimbal.linkText.unsupported')}
      />
    </Screen>
  );
}
