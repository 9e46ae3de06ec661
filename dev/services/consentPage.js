import {codedError} from '@kerbsight/mobile/tools/codedError';
import {useAccount} from '../accountControls';

/** Stands for a provider's page. `prove(name)` makes the proof that the dev server accepts. */
export function answerConsentPage(prove) {
  const {consent, name} = useAccount.getState();
  if (consent === 'cancel') throw codedError('cancelled');
  return {approve: prove(name), unreachable: prove('unreachable'), forged: 'forged'}[consent];
}
