import { expect, storeSession, test } from './support/fixtures';
import { expectSound, readClock } from './support/audioClock';
import { stillness, stockPlaylist, tourApp } from './support/tour';

/** The share of the rendered pixels that are nearer to white than to black. */
async function brightShare(page) {
  const png = (await page.screenshot()).toString('base64');
  return page.evaluate(async (encoded) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(encoded), (byte) => byte.charCodeAt(0))]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    let bright = 0;
    // The dimmest channel decides, so that an orange button does not count as a light surface.
    for (let at = 0; at < data.length; at += 4) if (Math.min(data[at], data[at + 1], data[at + 2]) > 150) bright += 1;
    return bright / (image.width * image.height);
  }, png);
}

// In the dark, only text and a toast are bright.
const expectDark = async (page, place) => expect.soft(await brightShare(page), place).toBeLessThan(0.09);
const expectLight = async (page, place) => expect.soft(await brightShare(page), place).toBeGreaterThan(0.8);

test('acceptance check 9: dark theme', async ({ page, signIn, site }) => {
  await stockPlaylist(await signIn(), site);
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expectLight(page, 'Settings');

  let reloads = 0;
  page.on('load', () => (reloads += 1));
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectDark(page, 'Settings');

  await page.getByRole('button', { name: 'Back' }).click();
  await tourApp(page, (place) => expectDark(page, place));
  expect(reloads).toBe(0);

  await page.goto('/share?text=example.com/story');
  await expect(page.getByRole('dialog')).toBeVisible();
  await stillness(page);
  await expectDark(page, 'Share confirmation, signed out');
});

test('System follows the device live, and a choice overrides it', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectDark(page, 'System on a dark device');

  await page.getByRole('radio', { name: 'Light' }).click();
  await expectLight(page, 'Light on a dark device');
});

test('Dark is painted before the app has loaded, and reaches other devices', async ({ page, browser, signIn }) => {
  const listener = await signIn();
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(() => listener.api.get('/account')).toMatchObject({ theme: 'dark' });

  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  expect(await brightShare(page)).toBe(0);

  const otherDevice = await browser.newPage();
  await storeSession(otherDevice, listener);
  await otherDevice.goto('/settings');
  await expect(otherDevice.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await otherDevice.close();
});

test('changing the theme leaves playback running', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const { title } = await listener.save(site.publish({ words: 200 }).url);
  await page.goto('/');
  await page.getByRole('button', { name: `${title},` }).click();
  await expectSound(page, title);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  const before = await readClock(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  const after = await readClock(page);
  expect(after.paused).toBe(false);
  expect(after.seconds).toBeGreaterThanOrEqual(before.seconds);
});
