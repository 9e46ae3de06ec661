import {useAccount} from '../accountControls';
import {appleTestToken} from '../server/testLogins';
import {answerConsentPage} from './consentPage';

export const apple = {
  authorize: async () => ({
    identityToken: answerConsentPage(appleTestToken),
    authorizationCode: 'dev',
    displayName: useAccount.getState().name,
  }),
};
