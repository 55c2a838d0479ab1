import type { Locator, Page } from '@playwright/test';
import { expectSound } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { button, download, expectOrder, openArticle, row } from './support/playlistPage';

let listener, gulls;
const onServer = async () => (await listener.api.get('/articles')).articles;

/** The page's clock stands still between the taps, so that they stay a double tap on a slow machine. */
async function doubleTap(target: Locator) {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const gapMs of [300, 500]) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(gapMs);
  }
  await page.clock.resume();
}

async function playOnToTides(page: Page) {
  await expectSound(page, 'Herring gulls');
  await page.locator('audio[title]').evaluate((audio: HTMLAudioElement) => (audio.currentTime = audio.duration - 0.2));
  await expectSound(page, 'Spring tides');
}

test.beforeEach(async ({ page, signIn, site }) => {
  listener = await signIn();
  for (const title of ['Spring tides', 'Herring gulls']) {
    const { id } = await listener.save(site.publish({ title }).url);
    gulls = await listener.api.patch(`/articles/${id}`, { favourite: true });
  }
  await page.clock.install();
  await page.goto('/');
});

test('a double tap on a star spares the row that slides in', async ({ page }) => {
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await doubleTap(button(row(page, 'Herring gulls'), 'Remove from favourites'));
  await expectOrder(page, ['Spring tides']);
});

test("a double tap on a dialog's button spares the switch beneath it", async ({ page }) => {
  await download(page, 'Spring tides');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/settings');
  await doubleTap(button(page, 'Clear downloads'));
  const taps = await page.evaluateHandle(() => {
    const targets = [];
    document.addEventListener('click', ({ target }) => targets.push(target.dataset.testid ?? target.textContent), true);
    return targets;
  });

  await doubleTap(button(page.getByRole('dialog'), 'Clear downloads'));

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await taps.jsonValue()).toEqual(['Clear downloads', 'tap-shield']);
  await expect(page.getByRole('switch', { name: 'Auto-download' })).not.toBeChecked();
});

test('a swipe that is held while a sync removes its row deletes nothing else', async ({ page, site }) => {
  await row(page, 'Herring gulls').hover();
  const { y } = await row(page, 'Herring gulls').boundingBox();
  await page.mouse.move(250, y + 30);
  await page.mouse.down();
  await page.mouse.move(80, y + 30, { steps: 10 });

  await listener.api.delete(`/articles/${gulls.id}`);
  await listener.save(site.publish({ title: 'Old ropes' }).url);
  await page.clock.fastForward(20_000);
  await expectOrder(page, ['Old ropes', 'Spring tides']);
  await page.mouse.up();
  await page.clock.runFor(1000);

  await expectOrder(page, ['Old ropes', 'Spring tides']);
  expect(await onServer()).toHaveLength(2);
});

test('a question about one article goes when the next one begins', async ({ page }) => {
  await download(page, 'Herring gulls');
  await openArticle(page, 'Herring gulls');
  await button(page, 'Remove download').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await playOnToTides(page);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a scrubber drag that outlasts its article does not move the next one', async ({ page }) => {
  await openArticle(page, 'Herring gulls');
  await expectSound(page, 'Herring gulls');
  const scrubber = page.getByRole('slider', { name: 'Position' });
  await scrubber.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await scrubber.boundingBox()).y + 24, { steps: 4 });

  await playOnToTides(page);
  await page.mouse.up();

  await expectSound(page, 'Spring tides');
});
