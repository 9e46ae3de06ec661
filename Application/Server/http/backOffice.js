import {fileURLToPath} from 'node:url';
import express from 'express';
import helmet from 'helmet';
import {ApiError} from '../errors.js';

const built = folder => fileURLToPath(new URL(`../../${folder}`, import.meta.url));
const WEB = built('Web/dist');
const MAP = built('Map/dist/map');

/** Serves the built back office, and the map page that it shares with the app. */
export function backOfficeRouter() {
  const router = express.Router();
  // The map page states its own policy. This adds what a page cannot say about itself.
  const framedByUs = helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: helmet.contentSecurityPolicy.dangerouslyDisableDefaultSrc,
      frameAncestors: ["'self'"],
    },
  });
  router.use('/map', framedByUs, express.static(MAP, {fallthrough: false}));
  router.use(
    '/assets',
    express.static(`${WEB}/assets`, {fallthrough: false, immutable: true, maxAge: '1y'}),
  );
  router.get('/{*page}', (_req, res, next) =>
    res.sendFile('index.html', {root: WEB}, error => {
      if (error) next(error.code === 'ENOENT' ? new ApiError('backOfficeNotBuilt') : error);
    }),
  );
  return router;
}
