import {t} from 'i18next';
import {ask} from '../dialogStore';
import {notify} from '../notify';
import {formatPosition, spotTitle} from './describeSpot';
import {findMapApps} from './mapApps';

export async function copyPlace({sharing}, spot) {
  await sharing.copyText([spot.addressText, formatPosition(spot)].filter(Boolean).join('\n'));
  notify(t('parking.copied'));
}

const chooseApp = apps =>
  apps.length === 1
    ? apps[0].url
    : ask({
        title: t('parking.navigateWith'),
        choices: apps.map(({app, url}) => ({title: t(`parking.apps.${app}`), value: url})),
      });

/** Hands the spot to a maps app, which the user chooses if there are several. */
export async function navigateTo(services, spot) {
  try {
    const apps = await findMapApps(services, spot, spotTitle(spot));
    if (apps.length === 0) return notify(t('parking.noMapApp'), 'warning');
    const url = await chooseApp(apps);
    return url && (await services.mapLinks.open(url));
  } catch {
    return notify(t('parking.mapAppFailed'), 'danger');
  }
}
