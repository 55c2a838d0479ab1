/** The session's token, and those of sessions that were left before the server could be told. */
export type VaultEntry = 'token' | 'formerTokens';
