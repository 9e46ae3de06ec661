import {isDatabaseAway} from '../db/pool.js';
import {ApiError} from '../errors.js';

function codeOf(error) {
  if (isDatabaseAway(error)) return 'unavailable';
  // Callers choose ids, and two users do not share a lock: the keys settle those races.
  if (error.code === 'ER_DUP_ENTRY') return 'idTaken';
  if (error.code === 'ER_NO_REFERENCED_ROW_2' || error.status === 404) return 'notFound';
  const callerLeft = error.code === 'ECONNABORTED';
  return callerLeft || (error.status >= 400 && error.status < 500) ? 'invalidInput' : 'internal';
}

/** Gives every failure the one error shape. */
export function errorHandler(error, _req, res, _next) {
  const failure = error instanceof ApiError ? error : new ApiError(codeOf(error), {cause: error});
  const {status, code, message, fields, details} = failure;
  // The request's line in the log picks these up.
  res.locals.errorCode = code;
  if (status >= 500) res.err = failure.cause ?? failure;
  if (res.headersSent) return res.destroy();
  res.set('Cache-Control', 'no-store').type('json');
  return res.status(status).json({error: {code, message, fields, details}});
}
