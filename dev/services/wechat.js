import {useAccount} from '../accountControls';
import {wechatTestCode} from '../server/testLogins';
import {answerConsentPage} from './consentPage';

export const wechat = {
  isInstalled: async () => useAccount.getState().wechat,
  authorize: async () => ({code: answerConsentPage(wechatTestCode)}),
};
