import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {RESOURCES} from './api/index.js';
import {deriveKeys} from './auth/secrets.js';
import {ApiError} from './errors.js';
import {backOfficeRouter} from './http/backOffice.js';
import {errorHandler} from './http/errorHandler.js';
import {logRequests} from './http/logging.js';
import {createLimiters, RATE_LIMITS} from './http/rateLimits.js';
import {createRouter} from './http/router.js';

const POLICY = {fontSrc: ["'self'"], styleSrc: ["'self'"], upgradeInsecureRequests: null};

function noStore(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/**
 * The API and the back office. `providers` may hold `apple`, `wechat` and `legacy`; `trustProxy`
 * is the number of proxies in front.
 */
export function createApp({
  pool,
  sessionSecret,
  photoDir,
  providers,
  logger,
  rateLimits = RATE_LIMITS,
  trustProxy = false,
}) {
  const context = {pool, keys: deriveKeys(sessionSecret), photoDir, providers, logger};
  const limiters = createLimiters(rateLimits);
  const app = express();
  app.set('trust proxy', trustProxy);
  app.use(
    logRequests(logger),
    helmet({contentSecurityPolicy: {directives: POLICY}}),
    compression(),
  );
  if (limiters.general) app.use(limiters.general);
  app.get('/', (_req, res) => res.redirect('/admin/'));
  app.use('/admin', backOfficeRouter());
  app.use(noStore);
  app.use(Object.values(RESOURCES).map(routes => createRouter(routes, context, limiters)));
  app.use((_req, _res, next) => next(new ApiError('notFound')));
  app.use(errorHandler);
  return app;
}
