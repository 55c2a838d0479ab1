import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { build } from 'wxt';
import { launchOptions } from './chromium';
import { expect, test as base } from './fixtures';

const root = fileURLToPath(new URL('../../../apps/extension', import.meta.url));

interface Desktop {
  browser: BrowserContext;
  open(url: string): Promise<Page>;
  /** Each of these gives the popup that it opens. */
  clickToolbarButton(tab: Page): Promise<Page>;
  chooseSaveLink(linkUrl: string): Promise<Page>;
}

export const test = base.extend<{ desktop: Desktop }, { builtExtension: string }>({
  builtExtension: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      await build({ root, browser: 'chrome' });
      await use(`${root}/.output/chrome-mv3`);
    },
    { scope: 'worker' },
  ],

  desktop: async ({ builtExtension }, use, testInfo) => {
    const profile = testInfo.outputPath('profile');
    const browser = await chromium.launchPersistentContext(profile, {
      ...launchOptions,
      channel: 'chromium',
      viewport: null,
      args: [...launchOptions.args, '--enable-unsafe-extension-debugging', '--remote-debugging-port=0'],
      ignoreDefaultArgs: ['--disable-extensions'],
    });
    const devTools = await browser.browser().newBrowserCDPSession();
    const [worker, { id }] = await Promise.all([
      browser.waitForEvent('serviceworker'),
      devTools.send('Extensions.loadUnpacked', { path: builtExtension }),
    ]);

    const [port] = (await readFile(`${profile}/DevToolsActivePort`, 'utf8')).split('\n');
    const popupUrl = `chrome-extension://${id}/popup.html`;
    const openUrls = async () => (await devTools.send('Target.getTargets')).targetInfos.map(({ url }) => url);
    let popup: Page | undefined;

    // Playwright sees a toolbar popup only if it is already open when a connection is made.
    async function popupAfter(action: () => Promise<unknown>) {
      await popup?.close();
      await expect.poll(openUrls).not.toContain(popupUrl);
      await action();
      await expect.poll(openUrls).toContain(popupUrl);
      const [context] = (await chromium.connectOverCDP(`http://127.0.0.1:${port}`)).contexts();
      popup = context.pages().find((page) => page.url() === popupUrl);
      return popup;
    }

    await use({
      browser,
      async open(url) {
        const tab = await browser.newPage();
        await tab.goto(url);
        return tab;
      },
      async clickToolbarButton(tab) {
        await tab.bringToFront();
        const { targetInfos } = await devTools.send('Target.getTargets', { filter: [{ type: 'tab' }] });
        const { targetId } = targetInfos.find(({ url }) => url === tab.url());
        return popupAfter(() => devTools.send('Extensions.triggerAction', { id, targetId }));
      },
      // The native menu cannot be clicked from here, so its event is raised directly.
      chooseSaveLink: (linkUrl) =>
        popupAfter(() =>
          worker.evaluate((info) => globalThis.chrome.contextMenus.onClicked.dispatch(info), { linkUrl }),
        ),
    });
    await browser.close();
  },
});
