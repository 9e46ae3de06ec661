import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {BUILD_NUMBER} from './auth/legacy.js';

const text = z.string();
const whole = max => text.regex(/^\d+$/, 'must be a whole number').pipe(z.coerce.number().max(max));

const fileOf = (kind, parse) =>
  text.transform((path, {issues}) => {
    try {
      return parse(readFileSync(path));
    } catch (error) {
      issues.push({code: 'custom', input: path, message: `must name ${kind} (${error.code})`});
      return z.NEVER;
    }
  });

const database = z.object({
  DATABASE_URL: text.regex(
    /^mysql:\/\/[^/]+\/[^/?]+/,
    'must look like mysql://user:password@host:3306/database',
  ),
});

const core = database.extend({
  SESSION_SECRET: text.min(32, 'must have at least 32 characters'),
  PHOTO_DIR: text,
  PORT: whole(65535),
  LISTEN_HOST: text.optional(),
  TRUST_PROXY: whole(10).optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

const apple = z.object({
  APPLE_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY_FILE: fileOf('a .p8 key', createPrivateKey),
  APPLE_REDIRECT_URI: text.regex(
    /^https:\/\/.+\/auth\/apple\/callback$/,
    'must be https://HOST/auth/apple/callback',
  ),
});

const wechat = z.object({WECHAT_APP_ID: text, WECHAT_APP_SECRET: text});

const legacy = z.object({
  LEGACY_ROOT_CERTIFICATE_FILE: fileOf('a certificate', bytes => new X509Certificate(bytes).raw),
  LEGACY_BUNDLE_ID: text,
  LEGACY_APP_APPLE_ID: whole(Number.MAX_SAFE_INTEGER),
  LEGACY_LAST_PAID_BUILD: text.regex(BUILD_NUMBER, 'must be a build number, such as 41 or 2.3.1'),
});

function check(schema, env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const {data, error} = schema.safeParse(given, {
    error: ({input}) => (input === undefined ? 'is not set' : undefined),
  });
  if (!error) return data;
  const lines = error.issues.map(({path, message}) => `  ${path} ${message}`);
  throw new Error(['The settings are wrong (see docs/server.md):', ...lines].join('\n'));
}

export const readDatabaseUrl = env => check(database, env).DATABASE_URL;

/** Checks the environment and names every fault at once. A provider takes all its settings or none. */
export function readSettings(env) {
  const begun = [apple, wechat, legacy].filter(({shape}) =>
    Object.keys(shape).some(key => env[key]),
  );
  return check(
    begun.reduce((all, {shape}) => all.extend(shape), core),
    env,
  );
}
