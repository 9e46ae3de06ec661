import account from './account';
import blur from './blur';
import live from './live';
import parking from './parking';
import recorder from './recorder';
import violations from './violations';

/** Each feature gives any of: `tabs` and `screens` by route name, `SettingsSection`, `start(services)`. */
export default [recorder, blur, violations, live, parking, account];
