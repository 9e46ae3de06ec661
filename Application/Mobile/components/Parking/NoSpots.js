import {useTranslation} from 'react-i18next';
import {describeApiError} from '../../tools/api';
import {useServices} from '../../tools/ServicesContext';
import StateView from '../Common/StateView';

/** Why the list is empty, and what to do about it. */
export default function NoSpots({parking, onAdd}) {
  const {all, camera, sync, query, onlyFree} = parking;
  const {t} = useTranslation();
  const {permissions} = useServices();
  if (all?.length && (query || onlyFree)) {
    return (
      <StateView
        icon="magnifying-glass"
        title={t('parking.noMatch')}
        text={t(query ? 'parking.noMatchText' : 'parking.noneFreeText')}
        action={{variant: 'secondary', title: t('parking.showAll'), onPress: parking.showAll}}
      />
    );
  }
  if (!all || sync.loading) return <StateView loading />;
  if (sync.cached) {
    return (
      <StateView
        icon="wifi"
        tone="warning"
        title={t('parking.nothingCached')}
        text={describeApiError(sync.error ?? {code: 'offline'})}
        action={{title: t('common.retry'), onPress: sync.refresh}}
      />
    );
  }
  return camera.view ? (
    <StateView
      icon="square-parking"
      title={t('parking.empty')}
      text={t('parking.emptyText')}
      action={{icon: 'plus', title: t('parking.addFirst'), onPress: onAdd}}
    />
  ) : (
    <StateView
      icon="location-dot"
      title={t('parking.nowhere')}
      text={t('parking.nowhereText')}
      action={{title: t('common.permission.openSettings'), onPress: permissions.openSettings}}
    />
  );
}
