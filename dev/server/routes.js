import {RESOURCES} from '@kerbsight/server/api/index.js';

export const ROUTES = Object.values(RESOURCES).flat();

/** The route that answers a request. */
export const routeOf = (method, path) =>
  ROUTES.find(({call}) =>
    new RegExp(`^${call.replace(/:\w+/g, '[^/?]+')}/?(\\?|$)`).test(`${method} ${path}`),
  );
