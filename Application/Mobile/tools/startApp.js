import {t} from 'i18next';
import {startAccount} from './account/startAccount';
import {settleBlurJobs} from './blur/blurJobs';
import {startOutbox} from './contribute/outbox';
import {startLibrary} from './library/startLibrary';
import {clips, recordings, results} from './libraryStore';
import {removeStrayPictures} from './live/pollPictures';
import {watchNetwork} from './networkStore';
import {notify} from './notify';
import {loadPersistedStores} from './persistedStore';
import {followLanguage} from './translations';

/** Opens the stored data and starts what runs beside the screens. Resolves to the way to stop. */
export async function startApp(services) {
  await Promise.all([
    loadPersistedStores(),
    // Neither is worth a dashcam that will not open.
    Promise.allSettled([services.files.clearTemp(), services.speech.prepare()]),
    ...[recordings, clips, results].map(table => table.load()),
  ]);
  services.screen.setDriving(false);
  const stops = [followLanguage, watchNetwork, startLibrary, startOutbox, startAccount].map(start =>
    start(services),
  );
  removeStrayPictures(services);
  settleBlurJobs().then(cutShort => cutShort > 0 && notify(t('blur.interrupted'), 'warning'));
  return () => stops.forEach(stop => stop?.());
}
