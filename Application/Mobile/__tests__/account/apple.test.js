import {openAuthSessionAsync} from 'expo-web-browser';
import {apple} from '../../services/apple';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));
jest.mock('expo-crypto', () => ({getRandomValues: require('node:crypto').randomFillSync}));

const CHALLENGE = {
  clientId: 'app.kerbsight.signin',
  redirectUri: 'https://api.test/auth/apple/callback',
  hashedNonce: 'abc123',
};

/** Signs in through the real expo-auth-session, with a browser that comes back with `answer`. */
function authorize(answer) {
  openAuthSessionAsync.mockImplementation(async (link, returnUrl) => {
    const state = new URL(link).searchParams.get('state');
    return {type: 'success', url: `${returnUrl}?${new URLSearchParams({state, ...answer})}`};
  });
  return apple.authorize(CHALLENGE);
}

test('Apple is sent to the server’s callback while the app awaits its own address', async () => {
  expect(await authorize({code: 'code', id_token: 'jwt'})).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
    displayName: '',
  });
  const [link, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect(link).toMatch(/^https:\/\/appleid\.apple\.com\/auth\/authorize\?.*code%20id_token/);
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({
    client_id: CHALLENGE.clientId,
    redirect_uri: CHALLENGE.redirectUri,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name',
    nonce: 'abc123',
    state: expect.stringMatching(/^\w{10}$/),
  });
  expect(returnUrl).toBe('kerbsight://auth/apple');
});

test.each([
  [{firstName: 'Ada', lastName: 'Okafor'}, 'Ada Okafor'],
  [{firstName: '小明', lastName: '王'}, '王小明'],
  [{firstName: 'Ada'}, 'Ada'],
  [undefined, ''],
])('the name %j reads "%s"', async (name, displayName) => {
  expect(await authorize({user: JSON.stringify({name})})).toMatchObject({displayName});
});

test.each([
  [{error: 'user_cancelled_authorize'}, 'cancelled'],
  [{error: 'invalid_request'}, 'signInRejected'],
  [{state: 'another', code: 'code', id_token: 'jwt'}, 'signInRejected'],
])('the answer %j is %s', async (answer, code) => {
  await expect(authorize(answer)).rejects.toMatchObject({code});
});

test.each(['cancel', 'dismiss'])('closing the browser (%s) cancels', async type => {
  openAuthSessionAsync.mockResolvedValue({type});
  await expect(apple.authorize(CHALLENGE)).rejects.toMatchObject({code: 'cancelled'});
});
