import axios from 'axios';
import {ApiError} from '../errors.js';

export const providerFault = message =>
  new ApiError('providerUnavailable', {cause: new Error(message)});

/** Returns a function that asks a provider. Silence and 5xx throw; refusals are the caller's to read. */
export const createProviderClient =
  ({origin, timeoutMs = 8000}) =>
  request =>
    axios({
      baseURL: origin,
      signal: AbortSignal.timeout(timeoutMs),
      maxRedirects: 0,
      maxContentLength: 100_000,
      validateStatus: status => status < 500,
      ...request,
    }).catch(error => {
      // Axios's own error carries the request, and our secrets with it.
      throw providerFault(`${origin}${request.url}: ${error.code}`);
    });

export function readAnswer(schema, data) {
  const answer = schema.safeParse(data);
  if (!answer.success) throw providerFault('The provider answered in an unknown shape.');
  return answer.data;
}
