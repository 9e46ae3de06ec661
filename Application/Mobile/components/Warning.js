import {useTranslation} from 'react-i18next';
import PermissionGate from './Common/PermissionGate';
import Lookout from './Warning/Lookout';

export default function Warning() {
  const {t} = useTranslation();
  return (
    <PermissionGate needs={['camera', 'location']} title={t('warning.title')}>
      <Lookout />
    </PermissionGate>
  );
}
