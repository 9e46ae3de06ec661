import {t} from 'i18next';
import {codedError} from './codedError';
import {notify} from './notify';
import {closeSession, currentUser, useSession} from './sessionStore';

const DEFAULTS = {timeout: 15_000, transitional: {clarifyTimeoutError: true}};
const UNANSWERED = {ETIMEDOUT: 'timeout', ERR_CANCELED: 'cancelled'};

function toApiError(cause) {
  if (!cause.response) return codedError(UNANSWERED[cause.code] ?? 'offline', {cause});
  const {status, data} = cause.response;
  // An answer without the API's own shape comes from a proxy on the way.
  const {code = 'unavailable', ...rest} = data?.error ?? {};
  return codedError(code, {...rest, status});
}

/** Signs out a user whom the server no longer accepts, and says so. */
export async function expireSession(services) {
  notify(t('account.sessionEnded'), 'warning');
  await closeSession(services);
}

/**
 * Makes one call with axios's `config`, as the signed-in user unless it is `anonymous`, and resolves
 * to the answer's body. An error has `code` (the server's, or offline, timeout, cancelled or
 * noServer) and, from the server, `status`, `fields` and `details`.
 */
export async function callApi(services, {anonymous, ...config}) {
  if (!services.http.defaults.baseURL) throw codedError('noServer');
  const {user, signedInAt} = useSession.getState();
  const token = user && !anonymous && (await services.token.read());
  const headers = {...config.headers, ...(token && {Authorization: `Bearer ${token}`})};
  const {data} = await services.http
    .request({...DEFAULTS, ...config, headers})
    .catch(async cause => {
      const error = toApiError(cause);
      // A late refusal of an earlier session says nothing about this one.
      if (currentUser() && signedInAt === useSession.getState().signedInAt) {
        if (error.code === 'unauthorized') await expireSession(services);
        if (error.code === 'banned') useSession.setState({user: {...currentUser(), banned: true}});
      }
      throw error;
    });
  // A Wi-Fi sign-in page answers every address with its own text.
  if (data && typeof data === 'string') throw codedError('offline');
  return data;
}

/** The full address of a path on the server, such as a photo's. */
export const apiUrl = ({http}, path) => http.getUri({url: path});

export const describeApiError = error =>
  t([`account.apiError.${error.code}`, 'account.apiError.failed']);
