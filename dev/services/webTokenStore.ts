import type {TokenStore} from '@/services/credentials';

export const TOKENS_KEY = 'preview.tokens';

export const webTokenStore: TokenStore = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  writeTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
