import { newEmail } from '../support/listener';
import { expect, test } from './support/fixtures';
import { button, download, downloadedFiles, row, share } from './support/playlistPage';

const playlist = (page) => page.getByRole('heading', { name: 'Playlist', exact: true });

async function openGoogle(page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Continue with Google').click()]);
  return popup;
}

async function continueAs(page, email) {
  const google = await openGoogle(page);
  await google.getByLabel('E-mail').fill(email);
  await button(google, 'Continue').click();
}

test('signing in leads from any address to the playlist, and lasts through a restart', async ({ page }) => {
  await page.goto('/settings');
  await continueAs(page, newEmail());
  await expect(playlist(page)).toBeVisible();

  await page.reload();
  await expect(playlist(page)).toBeVisible();
});

const failures = {
  'the listener refuses': async (page) => button(await openGoogle(page), 'Refuse').click(),
  "Google's window is closed": async (page) => (await openGoogle(page)).close(),
  'the server rejects the ID token': async (page) => {
    await page.route('/auth/google', (route) => route.continue({ postData: { idToken: 'damaged' } }));
    await continueAs(page, newEmail());
  },
};

for (const [cause, attempt] of Object.entries(failures)) {
  test(`sign-in shows a toast and stays on its screen when ${cause}`, async ({ page }) => {
    await page.goto('/');
    await attempt(page);
    await expect(page.getByText("Couldn't sign you in. Please try again")).toBeVisible();
    await expect(button(page, 'Continue with Google')).toBeEnabled();
  });
}

test('a share made while signed out is saved after signing in', async ({ page, site }) => {
  const { url, title } = site.publish();
  await share(page, url);
  await expect(page.getByRole('heading', { name: 'Sign in to finish saving' })).toBeVisible();

  await page.reload();
  await continueAs(page, newEmail());

  await expect(page.getByRole('heading', { name: 'Saved to playlist' })).toBeVisible();
  await expect(row(page, title)).toContainText('Ready');
});

test.describe('a 401 returns to sign-in', () => {
  let listener;

  test.beforeEach(async ({ page, signIn, site }) => {
    listener = await signIn();
    await listener.save(site.publish({ title: 'Spring tides' }).url);
    await page.goto('/');
    await download(page, 'Spring tides');

    await listener.api.delete('/auth/session');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(button(page, 'Continue with Google')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(listener.token);
  });

  test('and keeps the downloads for the same account', async ({ page }) => {
    await continueAs(page, listener.email);
    await expect(row(page, 'Spring tides')).toContainText('Downloaded');
  });

  test('and clears them for anyone else', async ({ page }) => {
    await continueAs(page, newEmail());
    await expect(page.getByText('0 of 20 articles')).toBeVisible();
    await expect.poll(() => downloadedFiles(page)).toEqual([]);
  });
});

test('a device empties itself when the account was deleted on another', async ({ page, signIn, site }) => {
  const listener = await signIn({ tier: 'premium' });
  await listener.save(site.publish({ title: 'Spring tides' }).url);
  await page.goto('/');
  await download(page, 'Spring tides');

  await listener.api.delete('/account');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => downloadedFiles(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Spring tides|@example\.com/);
});

test('signing out offline ends the session with the next connection', async ({ page, context, signIn }) => {
  const listener = await signIn();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  expect(await listener.api.get('/account')).toEqual(listener.account);

  await Promise.all([page.waitForResponse('/auth/session'), context.setOffline(false)]);
  await expect(listener.api.get('/account')).rejects.toThrow('401');
});
