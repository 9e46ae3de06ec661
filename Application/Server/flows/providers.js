import {ApiError} from '../errors.js';

/** `name` is apple, wechat or legacy. */
export function providerOf({providers}, name) {
  if (!providers[name]) throw new ApiError('providerNotConfigured', {details: {provider: name}});
  return providers[name];
}
