import {callApi} from '../api';
import {forgetContributions} from '../contribute/submissions';
import {closeSession, currentUser, openSession} from '../sessionStore';
import {refreshAccount} from './refreshAccount';

// The server waits for Apple or WeChat before it answers.
const PROVIDER_TIMEOUT_MS = 30_000;

const PROOFS = {
  async apple(services) {
    const challenge = await callApi(services, {method: 'post', url: '/auth/apple/nonce'});
    const {nonce, clientId, redirectUri, hashedNonce} = challenge;
    return {...(await services.apple.authorize({clientId, redirectUri, hashedNonce})), nonce};
  },
  wechat: services => services.wechat.authorize(),
};

/** `provider` is apple or wechat. Rejects with `cancelled` if the user turns back. */
export async function signIn(services, provider) {
  const session = await callApi(services, {
    method: 'post',
    url: `/auth/${provider}`,
    data: await PROOFS[provider](services),
    timeout: PROVIDER_TIMEOUT_MS,
  });
  await openSession(services, session);
  refreshAccount(services);
}

/** Resolves to false if the session had ended, so that the user must sign in again to delete. */
export async function deleteAccount(services) {
  const user = currentUser();
  try {
    // An earlier try may have worked although its answer was lost: only this call can tell.
    await callApi(services, {url: '/me'});
    await callApi(services, {method: 'delete', url: '/me', timeout: PROVIDER_TIMEOUT_MS});
  } catch (error) {
    if (error.code === 'unauthorized') return false;
    if (error.code !== 'notFound') throw error;
  }
  await forgetContributions(services, user);
  await closeSession(services);
  return true;
}
