import { storage } from 'wxt/utils/storage';

/** Changes only while signed out, so a token is never sent to a server that did not issue it. */
export const serverAddress = storage.defineItem<string>('local:serverAddress', {
  fallback: import.meta.env.WXT_SERVER_URL ?? 'http://127.0.0.1:4700',
});

export const session = storage.defineItem<{ token: string; email: string }>('local:session');

export interface FormerSession {
  server: string;
  token: string;
}

/** Sessions that this browser has left, and that their servers have not ended yet. */
export const formerSessions = storage.defineItem<FormerSession[]>('local:formerSessions', { fallback: [] });

/** The popup closes while the listener looks for the e-mail, and must reopen at the code. */
export const awaitedCode = storage.defineItem<{ email: string; expiresAt: number }>('session:awaitedCode');

/** Passes a link from the context menu to the popup. */
export const chosenLink = storage.defineItem<string>('session:chosenLink');
