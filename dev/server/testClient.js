import {randomUUID} from 'node:crypto';
import {HOME_POSITION} from '../homePosition.js';
import {drawSpotPicture} from './spotPicture.js';
import {appleTestToken, TEST_MODERATOR} from './testLogins.js';

export const SPOT_EXAMPLE = {
  ...HOME_POSITION,
  addressText: '12 Harbour Street',
  description: 'Six marked bays behind the library, on the left past the loading gate.',
  freeConditions: 'Free at all times, no permit needed.',
};

export function photoForm(bytes, fields) {
  const form = new FormData();
  const all = {id: randomUUID(), capturedInApp: true, ...fields};
  Object.entries(all).forEach(([name, value]) => form.set(name, String(value)));
  form.set('photo', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** Returns `call(method, path, {token, body})`. A plain body goes as JSON; a picture comes as bytes. */
export const callerOf =
  url =>
  async (method, path, {token, body, headers} = {}) => {
    const isJson = ![FormData, URLSearchParams, Uint8Array].some(type => body instanceof type);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && body !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return {status: response.status, body: answer, headers: response.headers};
  };

/** Acts on a dev server as its drivers and its test moderator would. */
export function createTestClient(url, call = callerOf(url)) {
  async function ask(method, path, options) {
    const {status, body} = await call(method, path, options);
    if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  let session;
  async function moderatorToken() {
    session ??= ask('POST', '/moderation/session', {body: TEST_MODERATOR});
    return (await session).token;
  }

  const moderate = async (method, path, body) =>
    ask(method, `/moderation${path}`, {token: await moderatorToken(), body});

  async function decide(id, action, body) {
    const {spot} = await moderate('GET', `/spots/${id}`);
    return moderate('POST', `/spots/${id}/${action}`, {revision: spot.revision, ...body});
  }

  /** `pictures` lists the seeds of its photos: three different ones earn the reward. */
  async function draftSpot(token, {reward = true, pictures, ...fields} = {}) {
    const body = {id: randomUUID(), ...SPOT_EXAMPLE, ...fields};
    await ask('POST', '/spots', {token, body});
    for (const seed of pictures ?? (reward ? [1, 2, 3] : [1])) {
      const form = photoForm(await drawSpotPicture(seed));
      await ask('POST', `/spots/${body.id}/photos`, {token, body: form});
    }
    return (await ask('GET', `/spots/${body.id}`, {token})).spot;
  }

  return {
    call,
    ask,
    moderate,
    moderatorToken,
    draftSpot,
    async signIn(name = randomUUID()) {
      const {nonce} = await ask('POST', '/auth/apple/nonce');
      const proof = {identityToken: appleTestToken(name), authorizationCode: 'dev', nonce};
      return ask('POST', '/auth/apple', {body: {...proof, displayName: name}});
    },
    async submitSpot(token, fields) {
      const {id} = await draftSpot(token, fields);
      return (await ask('POST', `/spots/${id}/submit`, {token, body: {confirmOrdinary: true}}))
        .spot;
    },
    approve: id => decide(id, 'approve'),
    reject: (id, reason = 'notFree') => decide(id, 'reject', {reason}),
    hide: (id, reason = 'notFree') => decide(id, 'hide', {reason}),
    unhide: id => decide(id, 'unhide'),
    ban: id => moderate('POST', `/users/${id}/ban`, {reason: 'Repeated false spots'}),
    unban: id => moderate('POST', `/users/${id}/unban`),
    openReports: async () => (await moderate('GET', '/reports')).items,
  };
}
