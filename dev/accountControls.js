import {createControls} from './controls';

/** `name` is who signs in, and `consent` what they answer on Apple's or WeChat's page. */
export const useAccount = createControls('account', {
  apiUrl: null,
  name: 'Alex',
  consent: 'approve',
  wechat: false,
});

/**
 * `result` is how the next purchase ends. `subscription` is the plan that the store account holds,
 * until `endsAt` if that is set; `pending` is a plan whose payment awaits approval.
 */
export const useBilling = createControls('billing', {
  result: 'success',
  subscription: 'none',
  endsAt: null,
  autoRenew: true,
  pending: null,
  download: 'free',
});
