import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useCallback} from 'react';
import {refreshAccount} from '../../tools/account/refreshAccount';
import {ask} from '../../tools/dialogStore';
import {useServices} from '../../tools/ServicesContext';
import {currentUser} from '../../tools/sessionStore';
import {visit} from './visit';

/**
 * Gives a function to await before work that needs an account. Signed out, it shows Sign-in with
 * `reason` and waits for the user to come back; it explains a ban, unless `allowBanned`. It
 * resolves to whether the work may go on.
 */
export default function useSignInGate() {
  const navigation = useNavigation();
  const services = useServices();
  return useCallback(
    async ({reason, allowBanned} = {}) => {
      if (!currentUser()) {
        await visit(navigation, 'SignIn', {reason});
      } else if (currentUser().banned && !allowBanned) {
        // The ban may have been lifted since it was cached.
        await refreshAccount(services);
      }
      if (!currentUser()?.banned || allowBanned) return currentUser() !== null;
      await ask({
        title: t('account.ban.title'),
        text: t('account.ban.text'),
        choices: [],
        cancelTitle: t('common.close'),
      });
      return false;
    },
    [navigation, services],
  );
}
