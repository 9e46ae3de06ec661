import {useTranslation} from 'react-i18next';
import {useServices} from '../tools/ServicesContext';
import PermissionGate from './Common/PermissionGate';
import FollowView from './Gimbal/FollowView';
import NotSupported from './Gimbal/NotSupported';

export default function Gimbal() {
  const {t} = useTranslation();
  const {gimbal} = useServices();
  if (!gimbal.isSupported()) return <NotSupported />;
  return (
    <PermissionGate needs={['camera']} title={t('gimbal.title')}>
      <FollowView />
    </PermissionGate>
  );
}
