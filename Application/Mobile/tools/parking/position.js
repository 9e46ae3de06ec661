import {t} from 'i18next';
import {confirm} from '../dialogStore';
import {notify} from '../notify';

/** The phone's position, asked for by the user. Where it has none, says why and resolves to null. */
export async function findMe({permissions, location}) {
  if (!(await permissions.request('location'))) {
    const wanted = await confirm({
      title: t('parking.locationOff'),
      text: t('parking.locationOffText'),
      confirmTitle: t('common.permission.openSettings'),
      cancelTitle: t('common.notNow'),
    });
    if (wanted) permissions.openSettings();
    return null;
  }
  try {
    const {lat, lng} = await location.current();
    return {lat, lng};
  } catch {
    notify(t('parking.noFix'), 'warning');
    return null;
  }
}
