import pino from 'pino';
import pinoHttp from 'pino-http';

// Only what is named here is logged. Headers, queries and bodies hold tokens and positions, and a
// database error holds its whole statement.
const serializers = {
  req: ({method, originalUrl}) => ({method, path: originalUrl.split('?')[0]}),
  res: ({statusCode, locals}) => ({status: statusCode, error: locals.errorCode}),
  err: ({name, code, message, stack}) => ({name, code, message, stack}),
};

export const createLogger = (level, destination) => pino({level, serializers}, destination);

export const logRequests = logger =>
  pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
  });
