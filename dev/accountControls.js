import {createControls} from './controls';

/** `name` is who signs in, and `consent` what they answer on Apple's or WeChat's page. */
export const useAccount = createControls('account', {
  apiUrl: null,
  name: 'Alex',
  consent: 'approve',
  wechat: false,
});

/**
 * `result` is how the next purchase ends. `subscription` is the plan that the store account holds
 * and `standing` its state; `endsAt` overrides its end. `download` is how the app was first got.
 */
export const useBilling = createControls('billing', {
  result: 'success',
  subscription: 'none',
  standing: 'renewing',
  endsAt: null,
  download: 'free',
});
