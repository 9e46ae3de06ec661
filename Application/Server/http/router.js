import {MAX_PHOTO_BYTES} from '@kerbsight/rules';
import express from 'express';
import multer from 'multer';
import {GUARDS} from '../auth/guards.js';
import {ApiError} from '../errors.js';
import {providerOf} from '../flows/providers.js';

const BODY_LIMIT = '64kb';

// JSON can spell half a surrogate pair, which is no character and which MySQL refuses.
const wellFormed = (_key, value) => (typeof value === 'string' ? value.toWellFormed() : value);

const READERS = {
  json: express.json({limit: BODY_LIMIT, reviver: wellFormed}),
  form: express.urlencoded({limit: BODY_LIMIT, extended: false}),
  photo: multer({limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 200}}).single(
    'photo',
  ),
};

const readBody = encoding => (req, res, next) =>
  READERS[encoding](req, res, error => {
    if (!error) return next();
    const tooLarge = error.status === 413 || error.code === 'LIMIT_FILE_SIZE';
    return next(new ApiError(tooLarge ? 'tooLarge' : 'invalidInput'));
  });

const messageKey = ({input}) => (input === undefined ? 'required' : 'invalid');

function validate(schema, input) {
  if (!schema) return undefined;
  const {data, error} = schema.safeParse(input ?? {}, {error: messageKey});
  if (!error) return data;
  const fields = error.issues.slice(0, 20).map(({path, message}) => [path.join('.'), message]);
  throw new ApiError('invalidInput', {fields: Object.fromEntries(fields)});
}

const guard = (route, context) => async (req, res, next) => {
  if (route.provider) providerOf(context, route.provider);
  res.locals.caller = await GUARDS[route.access](req, context);
  next();
};

const answer = (route, context) => async (req, res) => {
  const request = {
    ...res.locals.caller,
    params: validate(route.params, req.params),
    query: validate(route.query, req.query),
    body: validate(route.body, req.body),
    file: req.file,
    res,
  };
  const result = await route.handle(request, context);
  if (res.headersSent) return;
  if (route.answer) res.json(result);
  else res.status(204).end();
};

/**
 * Makes the router of one resource. A route is a record, which the OpenAPI file is also made from:
 *
 *   call      its method and path
 *   access    who may call it, from auth/guards.js
 *   provider  one without which it answers 503, whatever the input
 *   limit     a rate limit on top of the general one
 *   encoding  of its body: json (the default), form or photo
 *   params, query, body, answer   zod schemas; with no answer it gives 204
 *   statuses  its statuses of success, where they are not just 200 or 204
 *   handle    (request, context), where request holds the caller and validated input alone
 */
export function createRouter(routes, context, limiters) {
  const router = express.Router();
  for (const route of routes) {
    const [method, path] = route.call.split(' ');
    const steps = [
      guard(route, context),
      limiters[route.limit],
      route.body && readBody(route.encoding ?? 'json'),
      answer(route, context),
    ];
    router[method.toLowerCase()](path, steps.filter(Boolean));
  }
  return router;
}
