/** Where the server's Apple callback sends the browser, and what the app waits for. */
export const APPLE_RETURN_URL = 'kerbsight://auth/apple';
