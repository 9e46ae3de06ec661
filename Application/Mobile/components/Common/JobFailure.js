import {useTranslation} from 'react-i18next';
import {describeJobError} from '../../tools/describeJobError';
import {useServices} from '../../tools/ServicesContext';
import Banner from './Banner';

/** Why a job failed, as a Banner. A refused photo library leads to Settings. */
export default function JobFailure({error, title, onRetry}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const action =
    error.code === 'photosRefused'
      ? {title: t('common.permission.openSettings'), onPress: permissions.openSettings}
      : onRetry && {title: t('common.retry'), onPress: onRetry};
  return <Banner tone="danger" title={title} text={describeJobError(error)} action={action} />;
}
