import axios, {AxiosError} from 'axios';
import {useEntitlements} from '../../tools/entitlementStore';
import {useQuota} from '../../tools/quotaStore';
import {useSession} from '../../tools/sessionStore';
import {useSettings} from '../../tools/settingsStore';
import '../../tools/translations';

export const USER = {id: 'user-1', provider: 'apple', displayName: 'Alex', banned: false};

export const resetStores = () =>
  [useEntitlements, useQuota, useSession, useSettings].forEach(store =>
    store.setState(store.getInitialState()),
  );

export function refuse(status, code, more) {
  const response = {status, data: {error: {code, message: code, ...more}}};
  throw new AxiosError(code, 'ERR_BAD_REQUEST', {}, {}, response);
}

export function dropConnection(code = 'ERR_NETWORK') {
  throw new AxiosError(code, code);
}

export function deferred() {
  const ends = {};
  const promise = new Promise((resolve, reject) => Object.assign(ends, {resolve, reject}));
  return {promise, ...ends};
}

/** Services whose server is `routes`, keyed like "GET /me". `calls` lists what it was asked. */
export function createFakeServices(routes = {}) {
  let saved = null;
  const calls = [];
  const adapter = async ({method, url, data, headers}) => {
    const call = {route: `${method.toUpperCase()} ${url}`, body: data && JSON.parse(data), headers};
    calls.push(call);
    return {status: 200, data: await routes[call.route](call.body)};
  };
  return {
    routes,
    calls,
    http: axios.create({baseURL: 'https://api.test', adapter}),
    token: {
      read: async () => saved,
      write: async value => (saved = value),
      clear: async () => (saved = null),
    },
    lifecycle: {watch: jest.fn(() => () => {})},
    billing: {getEntitlements: jest.fn(async () => []), watch: jest.fn(() => () => {})},
  };
}
