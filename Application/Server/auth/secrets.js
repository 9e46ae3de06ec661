import {createHash, createHmac, createSecretKey, hkdfSync} from 'node:crypto';

const PURPOSES = ['driver', 'moderator', 'photoLink', 'lastingBan'];

/** One key per purpose, so that nothing signed for one passes for another. */
export const deriveKeys = secret =>
  Object.fromEntries(
    PURPOSES.map(purpose => [
      purpose,
      createSecretKey(Buffer.from(hkdfSync('sha256', secret, 'kerbsight', purpose, 32))),
    ]),
  );

export const sha256 = text => createHash('sha256').update(text).digest('hex');
export const keyedHash = (key, text) => createHmac('sha256', key).update(text).digest('hex');
