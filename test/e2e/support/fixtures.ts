import { test as base, type Page } from '@playwright/test';
import type { CaughtMail } from '../../../dev/standIns/mailCatcher';
import { connect, createListener, type Listener, type ListenerOptions } from '../../support/listener';
import { startSite, type Site } from '../../support/site';

export { expect } from '@playwright/test';

interface Fixtures {
  site: Site;
  /** Makes an account without touching the page. */
  newListener(options?: ListenerOptions): Promise<Listener>;
  /** Makes an account and signs the page in to it. The app opens with the next `page.goto`. */
  signIn(options?: ListenerOptions): Promise<Listener>;
  /** What the server has sent to an address so far, oldest first. */
  mailTo(address: string): Promise<CaughtMail[]>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: ({}, use) => use(process.env.EARMARK_URL),

  // eslint-disable-next-line no-empty-pattern -- As above.
  site: async ({}, use) => {
    const site = await startSite();
    await use(site);
    site.close();
  },

  newListener: ({ baseURL }, use) => use((options) => createListener(String(baseURL), options)),

  signIn: ({ page, newListener }, use) =>
    use(async (options) => {
      const listener = await newListener(options);
      await storeSession(page, listener);
      return listener;
    }),

  mailTo: ({ baseURL }, use) => use((to) => connect(String(baseURL)).get(`/dev/mail?${new URLSearchParams({ to })}`)),
});

/** Stores the session once, as signing in does, so that signing out lasts through a reload. */
export async function storeSession(page: Page, { token, account }: Listener) {
  await page.goto('/health');
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    'earmark.token': token,
    'earmark.account': JSON.stringify({ state: { account }, version: 1 }),
  });
}
