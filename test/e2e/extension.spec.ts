import AxeBuilder from '@axe-core/playwright';
import { writeArticle } from '../support/site';
import { test as base } from './support/extension';
import { expect } from './support/fixtures';
import { button, row } from './support/playlistPage';

const html = { 'content-type': 'text/html; charset=utf-8' };

const test = base.extend({
  /** Asks for a code in the popup and gives the one that the server mailed. */
  receiveCode: ({ baseURL, mailTo }, use) =>
    use(async (popup, email) => {
      await popup.getByLabel('E-mail address').fill(email.toUpperCase());
      await popup.getByText('Server', { exact: true }).click();
      await popup.getByLabel('Server address').fill(baseURL);
      await button(popup, 'Send code').click();
      await expect(popup.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
      await expect.poll(() => mailTo(email)).toHaveLength(1);
      return (await mailTo(email))[0].text.match(/\d{8}/)[0];
    }),

  /** A listener who is signed in to the extension. */
  saver: async ({ desktop, newListener, receiveCode, site }, use) => {
    const listener = await newListener();
    const popup = await desktop.clickToolbarButton(await desktop.open(site.publish().url));
    await enterCode(popup, await receiveCode(popup, listener.email));
    await expectReport(popup, "You're signed in");
    await use(listener);
  },
});

async function enterCode(popup, code) {
  await popup.getByLabel('Code').fill(code);
  await button(popup, 'Sign in').click();
}

const expectReport = (popup, text) => expect(popup.getByRole('status')).toContainText(text);

async function expectAccessibleInBothThemes(popup) {
  for (const colorScheme of ['light', 'dark']) {
    await popup.emulateMedia({ colorScheme });
    // Otherwise axe opens a tab of its own, which closes the popup.
    const { violations } = await new AxeBuilder({ page: popup }).setLegacyMode().analyze();
    expect(violations).toEqual([]);
  }
}

test('signs in with a mailed code and saves a members-only page, which the app then has ready', async ({
  desktop,
  page,
  receiveCode,
  signIn,
  site,
}) => {
  const listener = await signIn();
  const article = writeArticle({ title: 'For members only' });
  const extras =
    '<script>"secret script"</script><form onclick="secretHandler"><input type="hidden" value="secret token"><textarea></textarea></form><div contenteditable>secret draft</div>';
  const url = site.serve(({ headers }, response) =>
    headers.cookie === 'member=yes'
      ? response.writeHead(200, html).end(article.html + extras)
      : response.writeHead(403).end(),
  );
  await desktop.browser.addCookies([{ name: 'member', value: 'yes', url }]);
  const tab = await desktop.open(url);
  await tab.locator('textarea').fill('secret comment');

  const code = await receiveCode(await desktop.clickToolbarButton(tab), listener.email);
  // The popup has closed while the listener read the e-mail.
  const popup = await desktop.clickToolbarButton(tab);
  await enterCode(
    popup,
    code.replace(/\d/, (digit) => (Number(digit) + 1) % 10),
  );
  await expect(popup.getByRole('alert')).toHaveText('That code is wrong or has expired');
  await expectAccessibleInBothThemes(popup);
  await enterCode(popup, `${code.slice(0, 4)} ${code.slice(4)}`);
  await expectReport(popup, "You're signed in");
  expect((await listener.api.get('/articles')).articles).toEqual([]);

  const posting = desktop.browser.waitForEvent('request', (request) => request.method() === 'POST');
  await button(popup, 'Save this page').click();
  await expectReport(popup, 'Saved to playlist');
  await expectAccessibleInBothThemes(popup);
  expect((await posting).postDataJSON()).toEqual({
    url,
    source: 'extension',
    html: expect.not.stringContaining('secret'),
  });

  await page.goto('/');
  await expect(row(page, 'For members only')).toContainText('Ready');
  await expectReport(await desktop.clickToolbarButton(tab), 'Already in your playlist');
});

test('copies the text of nested shadow roots, without their scripts or drafts', async ({ desktop, saver, site }) => {
  const shadow = (content) => `<x-part><template shadowrootmode="open">${content}</template></x-part>`;
  const secrets = '<script>"secret"</script><input value="secret"><div contenteditable>secret</div>';
  const inner = shadow(
    `<p onclick="secret">${'The tide came in over the flats, and the gulls rose. '.repeat(30)}</p>${secrets}`,
  );
  const url = site.serve((_, response) =>
    response.writeHead(200, html).end(`<title>Tides</title>${shadow(inner + secrets)}`),
  );

  const posting = desktop.browser.waitForEvent('request', (request) => request.method() === 'POST');
  await expectReport(await desktop.clickToolbarButton(await desktop.open(url)), 'Saved to playlist');

  expect((await posting).postDataJSON().html).not.toContain('secret');
  const [{ id }] = (await saver.api.get('/articles')).articles;
  await expect.poll(async () => (await saver.api.get(`/articles/${id}`)).text ?? '').toContain('the gulls rose');
});

test('saves a link from its context menu, and says so if the page proves unreadable', async ({
  desktop,
  saver,
  site,
}) => {
  const { url } = site.publish();
  await expectReport(await desktop.chooseSaveLink(url), 'Saved to playlist');
  expect((await saver.api.get('/articles')).articles).toMatchObject([{ url, source: 'extension' }]);

  await expectReport(await desktop.chooseSaveLink(site.publish({ words: 5 }).url), "Couldn't read this page");
});

test('reports a browser page and a full playlist, and saves once there is room', async ({ desktop, saver, site }) => {
  const onBrowserPage = await desktop.clickToolbarButton(await desktop.open('chrome://version/'));
  await expectReport(onBrowserPage, "This page can't be saved");
  await expectAccessibleInBothThemes(onBrowserPage);

  const [first] = await Promise.all(
    Array.from({ length: 20 }, (_, number) => saver.api.post('/articles', { url: `${site.origin}/${number}` })),
  );
  const popup = await desktop.clickToolbarButton(await desktop.open(site.publish().url));
  await expectReport(popup, 'Playlist full');
  await expectAccessibleInBothThemes(popup);

  await saver.api.delete(`/articles/${first.id}`);
  await button(popup, 'Try again').click();
  await expectReport(popup, 'Saved to playlist');
});

test('asks to sign in again when the session has ended', async ({ desktop, saver, site }) => {
  await saver.api.delete('/account');

  const popup = await desktop.clickToolbarButton(await desktop.open(site.publish().url));

  await expect(popup.getByRole('alert')).toContainText('You were signed out');
  await expect(popup.getByLabel('E-mail address')).toBeFocused();
  await expectAccessibleInBothThemes(popup);
});
