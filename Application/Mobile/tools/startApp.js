import features from '../components/Main/features';
import {clips, recordings, results} from './libraryStore';
import {watchNetwork} from './networkStore';
import {loadPersistedStores} from './persistedStore';
import {followLanguage} from './translations';

/** Opens the stored data and starts what runs beside the screens. Resolves to the way to stop. */
export async function startApp(services) {
  await Promise.all([
    loadPersistedStores(),
    services.files.clearTemp(),
    services.speech.prepare(),
    ...[recordings, clips, results].map(table => table.load()),
  ]);
  services.screen.setDriving(false);
  const stops = [
    followLanguage(),
    watchNetwork(services),
    ...features.map(feature => feature.start?.(services)),
  ];
  return () => stops.forEach(stop => stop?.());
}
