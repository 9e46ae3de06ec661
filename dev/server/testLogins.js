// What the stand-ins send in place of the providers' answers. Only the dev server accepts them.

export const TEST_MODERATOR = {username: 'moderator', password: 'kerbsight-dev'};

/** The same name is the same user. The name "unreachable" acts as a provider that is down. */
export const appleTestToken = name => `dev-apple:${name}`;
export const wechatTestCode = name => `dev-wechat:${name}`;

/** `kind` is paid, free, sandbox or unreachable. */
export const legacyTestTransaction = (kind, purchase = 'default') =>
  `dev-legacy:${kind}:${purchase}`;
