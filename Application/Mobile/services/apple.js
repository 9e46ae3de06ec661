import {APPLE_RETURN_URL} from '@kerbsight/rules';
import {AuthRequest} from 'expo-auth-session';
import {codedError} from '../tools/codedError';

const DISCOVERY = {authorizationEndpoint: 'https://appleid.apple.com/auth/authorize'};
const EAST_ASIAN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;

/** Apple sends `user`, as JSON text, at the first consent alone. */
function nameOf(user) {
  const {firstName, lastName} = (user && JSON.parse(user).name) || {};
  const familyFirst = [lastName, firstName].join('');
  return EAST_ASIAN.test(familyFirst) ? familyFirst : [firstName, lastName].join(' ').trim();
}

export const apple = {
  /** Shows Apple's page. Resolves to the proof for the server; rejects with `cancelled`. */
  async authorize({clientId, redirectUri, hashedNonce}) {
    // Apple posts to the server's https address, which redirects to the app's. An AuthRequest
    // knows one address, so one builds the link and another awaits the return.
    const outward = new AuthRequest({
      clientId,
      redirectUri,
      usePKCE: false,
      responseType: 'code id_token',
      scopes: ['name'],
      extraParams: {response_mode: 'form_post', nonce: hashedNonce},
    });
    const homeward = new AuthRequest({
      clientId,
      redirectUri: APPLE_RETURN_URL,
      state: outward.state,
    });
    // Apple asks for spaces to be percent-encoded.
    const url = (await outward.makeAuthUrlAsync(DISCOVERY)).replaceAll('+', '%20');
    const {type, params, error} = await homeward.promptAsync(DISCOVERY, {url});

    if (type === 'success') {
      return {
        identityToken: params.id_token,
        authorizationCode: params.code,
        displayName: nameOf(params.user),
      };
    }
    const refused = type === 'error' && params.error !== 'user_cancelled_authorize';
    throw codedError(refused ? 'signInRejected' : 'cancelled', {cause: error});
  },
};
