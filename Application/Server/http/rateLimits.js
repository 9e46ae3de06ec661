import {rateLimit} from 'express-rate-limit';
import {ApiError} from '../errors.js';

const MINUTE = 60 * 1000;
const perUser = (_req, res) => res.locals.caller.user.id;

/** Counted by each process, per address unless said otherwise. Carriers put many phones on one. */
export const RATE_LIMITS = {
  general: {limit: 1200, windowMs: MINUTE},
  signIn: {limit: 60, windowMs: MINUTE},
  password: {limit: 10, windowMs: 15 * MINUTE, skipSuccessfulRequests: true},
  upload: {limit: 200, windowMs: 60 * MINUTE, keyGenerator: perUser},
  report: {limit: 30, windowMs: 60 * MINUTE, keyGenerator: perUser},
};

export const createLimiters = limits =>
  Object.fromEntries(
    Object.entries(limits).map(([name, options]) => [
      name,
      rateLimit({
        ...options,
        standardHeaders: true,
        legacyHeaders: false,
        handler: (_req, _res, next) => next(new ApiError('rateLimited')),
      }),
    ]),
  );
