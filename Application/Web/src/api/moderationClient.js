import axios from 'axios';

const TIMEOUT_MS = 30_000;

/** Calls resolve to the answer's body. A failure's `code` is the server's, or "offline". */
export function createClient(token, onExpired) {
  const client = axios.create({
    baseURL: '/moderation',
    timeout: TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  client.interceptors.response.use(
    response => response.data,
    error => {
      const code = error.response?.data?.error?.code ?? 'offline';
      if (code === 'unauthorized') onExpired();
      throw Object.assign(new Error(code), {code});
    },
  );
  return client;
}
