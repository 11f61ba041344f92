import type { TokenVault } from './keychain';

const KEY = 'session-token';

// A browser has no keychain. The server's content security policy keeps others' scripts off the page.
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY) ?? undefined,
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
