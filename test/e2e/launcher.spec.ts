import { expect, test } from './support/fixtures';

test('sign-in works at localhost as it does at 127.0.0.1', async ({ page, baseURL }) => {
  await page.goto(baseURL.replace('127.0.0.1', 'localhost'));
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await (await popup).getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Add an article' })).toBeVisible();
});

test("the app's addresses give the app, and missing files stay missing", async ({ request }) => {
  const screen = await request.get('/settings', { headers: { accept: 'text/html' } });
  expect(await screen.text()).toContain('<title>Earmark</title>');
  expect((await request.get('/missing.js')).status()).toBe(404);
});
