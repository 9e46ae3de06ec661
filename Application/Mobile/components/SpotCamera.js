import {useTranslation} from 'react-i18next';
import PermissionGate from './Common/PermissionGate';
import {CompactText} from './Common/textSize';
import useDrivingScreen from './Common/useDrivingScreen';
import Viewfinder from './SpotCamera/Viewfinder';

export default function SpotCamera({route}) {
  const {t} = useTranslation();
  useDrivingScreen();
  return (
    <PermissionGate needs={['camera']} title={t('contribute.photos.take')}>
      <CompactText>
        <Viewfinder draftId={route.params.draftId} />
      </CompactText>
    </PermissionGate>
  );
}
