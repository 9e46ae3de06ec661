import {useTranslation} from 'react-i18next';
import PermissionGate from './Common/PermissionGate';
import Dashcam from './Record/Dashcam';

export default function Record() {
  const {t} = useTranslation();
  return (
    <PermissionGate needs={['camera', 'microphone', 'location']} title={t('record.title')}>
      <Dashcam />
    </PermissionGate>
  );
}
