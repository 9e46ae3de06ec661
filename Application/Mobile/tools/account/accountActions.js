import {callApi} from '../api';
import {closeSession, openSession} from '../sessionStore';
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

export async function deleteAccount(services) {
  await callApi(services, {method: 'delete', url: '/me', timeout: PROVIDER_TIMEOUT_MS});
  await closeSession(services);
}
