import { expectSound, readClock } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { listenTo } from './support/player';
import { addUrl, button, openArticle, row, rows } from './support/playlistPage';

const secondsOf = async (page) => (await readClock(page))?.seconds;

/** Taps the row of a new save while it is still being spoken. */
async function listenToNewSave(page, site, words) {
  const { url, title } = site.publish({ words });
  await page.goto('/');
  await addUrl(page, url);
  await rows(page).getByText('Processing').click();
  await expectSound(page, title);
}

test('a processing article can be scrubbed far past what is spoken, and back before that', async ({
  page,
  signIn,
  site,
}) => {
  const listener = await signIn({ tier: 'unlimited' });
  await listenToNewSave(page, site, 20_000);
  const slider = page.getByRole('slider', { name: 'Position' });
  const share = () => slider.evaluate(({ ariaValueNow, ariaValueMax }) => Number(ariaValueNow) / Number(ariaValueMax));
  const { width, height } = await slider.boundingBox();

  for (const target of [0.8, 0.6]) {
    await slider.click({ position: { x: width * target, y: height / 2 } });
    await expectSound(page);
    expect(await share()).toBeCloseTo(target, 1);
    expect(await readClock(page)).toMatchObject({ source: expect.stringMatching(/^blob:/) });
  }
  const { articles } = await listener.api.get('/articles');
  await listener.api.delete(`/articles/${articles[0].id}`);
});

test('a stream plays on when its file is complete, and through a cut connection', async ({
  page,
  context,
  signIn,
  site,
}) => {
  await signIn();
  await listenToNewSave(page, site, 700);
  const { source } = await readClock(page);
  expect(source).toMatch(/^blob:/);
  await expect(page.getByText(/^ready to/)).toBeHidden({ timeout: 180_000 });

  await context.setOffline(true);
  const cutAt = await secondsOf(page);
  await expect.poll(() => secondsOf(page)).toBeGreaterThan(cutAt + 5);
  expect(await readClock(page)).toMatchObject({ source, paused: false });
});

test('Read text tints and follows the spoken sentence, and plays from a tapped one', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const article = await listener.save(site.publish({ words: 500 }).url);
  const { sentences } = await listener.api.get(`/audio/${article.audio.id}`);
  const textOf = ({ block, from, to }) => article.blocks[block].text.slice(from, to);
  const spoken = page.getByTestId('spoken-sentence');
  await listenTo(page, article.title);
  await button(page, 'Pause').click();
  await page.getByRole('slider', { name: 'Position' }).press('Home');
  await page.getByRole('switch', { name: 'Read text' }).click();
  await expect(spoken).toHaveText(article.title);

  await page.getByText(textOf(sentences[4]), { exact: true }).dispatchEvent('click');
  await expect(spoken).toHaveText(textOf(sentences[4]));
  expect(await secondsOf(page)).toBeGreaterThanOrEqual(sentences[4].startSec - 0.01);
  await expect(spoken).toHaveText(textOf(sentences[5]));

  await page.getByRole('slider', { name: 'Position' }).click();
  await expect(page.getByRole('heading', { name: article.title })).not.toBeInViewport();
  await expect(spoken).toBeInViewport();

  await page.getByTestId('article-text').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(button(page, 'Follow the voice')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(page, 'Forward 15 seconds').click();
  await expectSound(page);
  await expect(page.getByRole('heading', { name: article.title })).toBeInViewport();

  await button(page, 'Follow the voice').click();
  await expect(spoken).toBeInViewport();
});

test('Arabic text runs right to left', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const article = await listener.save(site.publish({ language: 'ar' }).url);
  await listenTo(page, article.title);
  await page.getByRole('switch', { name: 'Read text' }).click();

  const paragraph = page.getByTestId('article-text').locator('[lang=ar]', { hasText: article.blocks[0].text });
  await expect(paragraph).toHaveCSS('direction', 'rtl');
  await expect(paragraph).toHaveCSS('text-align', 'right');
});

test('skips move 15 seconds, and the position survives a reload', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const { title } = await listener.save(site.publish({ words: 300 }).url);
  await listenTo(page, title);
  await button(page, 'Pause').click();
  const pausedAt = await secondsOf(page);

  for (const skip of ['Forward', 'Forward', 'Forward', 'Back']) await button(page, `${skip} 15 seconds`).click();
  await expect.poll(() => secondsOf(page)).toBeCloseTo(pausedAt + 30, 0);

  await listenTo(page, title);
  expect(await secondsOf(page)).toBeGreaterThan(pausedAt + 29);
});

test('the next favourite follows, the finished row says so, and the floating player stops it', async ({
  page,
  signIn,
  site,
}) => {
  const listener = await signIn();
  const saved = [];
  for (const favourite of [true, false, true]) {
    const { id } = await listener.save(site.publish().url);
    saved.unshift(await listener.api.patch(`/articles/${id}`, { favourite }));
  }
  await page.goto('/');
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await openArticle(page, saved[0].title);
  await expectSound(page, saved[0].title);

  await page.getByRole('slider', { name: 'Position' }).press('End');
  await expect(page.getByRole('heading', { name: saved[0].title })).toBeHidden();
  expect(page.url()).not.toContain(saved[1].id);
  await expect(page.getByRole('heading', { name: saved[2].title })).toBeVisible();

  await button(page, 'Back').click();
  await expectSound(page, saved[2].title);
  await expect(row(page, saved[0].title)).toContainText('Finished');
  await expect(button(page, `Open player, ${saved[2].title}`)).toBeVisible();
  await button(page, 'Stop and close').click();
  expect(await readClock(page)).toBeNull();
});

test('an address that has expired is replaced by a fresh one', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const { title } = await listener.save(site.publish().url);
  let refusals = 0;
  await page.route('**/audio/*/file*', (route) => route.fulfill({ status: 403 }).then(() => (refusals += 1)), {
    times: 1,
  });

  await listenTo(page, title);
  expect(refusals).toBe(1);
});
