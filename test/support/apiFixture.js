import {randomUUID} from 'node:crypto';
import {startScratchServer} from '../../dev/server/scratchServer.js';
import {createTestClient} from '../../dev/server/testClient.js';
import {test as base} from './fixtures.js';

export {expect} from './fixtures.js';

/** The `storage` of a phone on which `session` (from `api.signIn()`) is signed in. */
const signedInStorage = ({token, user}) => ({
  'dev:token': token,
  session: {version: 1, state: {user, signedInAt: new Date().toISOString()}},
});

export const test = base.extend({
  /** The real server on a database of its own, empty at first and shared by a worker's tests. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from the pattern.
    async ({}, provide) => {
      const server = await startScratchServer();
      await provide(server);
      await server.close();
    },
    {scope: 'worker'},
  ],

  /** Acts on the server as another phone or as the moderator. */
  api: ({server}, provide) => provide(createTestClient(server.url)),

  /** Who the app's sign-in buttons sign in: `api.signIn(driverName)` is the same user. */
  driverName: ({server: _server}, provide) => provide(`Driver ${randomUUID().slice(0, 8)}`),

  /** The app, pointed at the server. `open({session})` starts it signed in. */
  phone: ({phone, server, driverName}, provide) =>
    provide({
      ...phone,
      open: ({session, controls, storage, ...rest} = {}) =>
        phone.open({
          ...rest,
          controls: {
            ...controls,
            account: {apiUrl: server.url, name: driverName, ...controls?.account},
          },
          storage: {...(session && signedInStorage(session)), ...storage},
        }),
    }),
});
