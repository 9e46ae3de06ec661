const KEY = 'dev:token';

export const token = {
  read: async () => localStorage.getItem(KEY),
  write: async value => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
