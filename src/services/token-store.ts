export type TokenKey = 'sessionToken' | 'signedOutTokens';

/** Storage for credentials. Everything else on the phone goes through `@/storage`. */
export interface TokenStore {
  getItem(key: TokenKey): Promise<string | null>;
  setItem(key: TokenKey, value: string): Promise<void>;
  removeItem(key: TokenKey): Promise<void>;
}
