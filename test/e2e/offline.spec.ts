import { expectSound } from './support/audioClock';
import { expect, test } from './support/fixtures';
import {
  addUrl,
  button,
  download,
  downloadedFiles,
  expectOrder,
  openArticle,
  row,
  share,
} from './support/playlistPage';

// A phone has the app installed, so for a cold start only the API is cut off, and not the page itself.
const api = ({ pathname }: URL) => /^\/(account|articles|audio|auth|entitlement|usage|voices)\b/.test(pathname);

const banner = (page) => page.getByRole('alert').filter({ hasText: "You're offline" });

async function expectToPlayAndRead(page, article) {
  await openArticle(page, article.title);
  await expectSound(page, article.title);
  await page.getByRole('switch', { name: 'Read text' }).click();
  await expect(page.getByText(article.blocks[0].text)).toBeVisible();
  await button(page, 'Back').click();
}

test.describe('with one of two articles downloaded', () => {
  let listener, tides;

  test.beforeEach(async ({ page, signIn, site }) => {
    listener = await signIn();
    tides = await listener.save(site.publish({ title: 'Spring tides' }).url);
    await listener.save(site.publish({ title: 'Herring gulls' }).url);
    await page.goto('/');
    await download(page, 'Spring tides');
  });

  test('acceptance check 5: Offline playback', async ({ page, context }) => {
    await context.setOffline(true);

    await expect(banner(page)).toBeVisible();
    await expect(row(page, 'Herring gulls')).toContainText('Needs connection');
    await openArticle(page, 'Herring gulls');
    await expect(page.getByText("This article isn't downloaded")).toBeVisible();
    await expectToPlayAndRead(page, tides);

    await context.setOffline(false);
    await expect(banner(page)).toBeHidden();
    await expect(row(page, 'Herring gulls')).toContainText('Ready');
  });

  test('a cold start offline lists the download, which plays and reads', async ({ page }) => {
    await page.route(api, (route) => route.abort('internetdisconnected'));
    await page.reload();

    await expect(banner(page)).toBeVisible();
    await expectOrder(page, ['Spring tides']);
    await expect(page.getByText('1 more article. Needs connection')).toBeVisible();
    await expectToPlayAndRead(page, tides);

    await page.unroute(api);
    await expectOrder(page, ['Herring gulls', 'Spring tides']);
  });

  test('the download follows a change of voice, and until then the row says whose it is', async ({ page }) => {
    const { voices } = await listener.api.get('/voices?language=en');
    const earlier = voices.find(({ id }) => id === tides.audio.voiceId);
    const other = voices.find((voice) => !voice.locked && voice !== earlier);
    const audio = await listener.api.post(`/articles/${tides.id}/audio`, { voiceId: other.id });
    await page.route('**/audio/*/file?*', (route) => route.fulfill({ status: 503 }));
    await page.reload();
    await expect(row(page, 'Spring tides')).toContainText(`Downloaded in ${earlier.name}'s voice`);

    await page.unrouteAll();
    await expect.poll(() => downloadedFiles(page)).toEqual(Array(2).fill(expect.stringContaining(audio.id)));
    await expect(row(page, 'Spring tides')).not.toContainText(earlier.name);
  });

  test('a double tap that confirms Clear downloads does nothing else', async ({ page }) => {
    await button(page, 'Settings').click();
    await button(page, 'Clear downloads').click();
    const confirm = button(page.getByRole('dialog'), 'Clear downloads');
    const autoDownload = page.getByRole('switch', { name: /Auto-download/, includeHidden: true });
    await confirm.hover();
    const { x, y, width, height } = await confirm.boundingBox();
    // Lines the switch up under the finger.
    await autoDownload.evaluate((element, top) => {
      let scroller = element;
      while (scroller.scrollHeight <= scroller.clientHeight) scroller = scroller.parentElement;
      scroller.scrollTop += element.getBoundingClientRect().top - top;
    }, y);

    await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 2, delay: 60 });

    await expect(page.getByText('No downloads', { exact: true })).toBeVisible();
    await expect(autoDownload).not.toBeChecked();
  });

  test('a server that accepts and never answers raises the banner, and the download still plays', async ({ page }) => {
    const unanswered = [];
    await page.route(api, (route) => void unanswered.push(route.request().url()));
    await page.reload();

    await expectToPlayAndRead(page, tides);

    await expect(banner(page)).toBeVisible();
    expect(unanswered.filter((url) => url.includes(tides.id) || url.includes(tides.audio.id))).toEqual([]);
  });
});

test('saves made offline are visible, survive a restart and are sent once', async ({ page, signIn, site }) => {
  await signIn();
  const [tides, gulls] = [site.publish({ title: 'Spring tides' }), site.publish({ title: 'Herring gulls' })];
  const accepted = [];
  page.on('requestfinished', (request) => request.method() === 'POST' && accepted.push(request.postDataJSON().url));
  await page.route(api, (route) => route.abort('internetdisconnected'));

  await share(page, tides.url);
  await expect(page.getByRole('heading', { name: 'Saved for later' })).toBeVisible();
  await button(page, 'Done').click();
  await addUrl(page, gulls.url);
  await expect(row(page, 'Saves when online')).toHaveCount(2);
  await page.reload();
  await expect(row(page, 'Saves when online')).toHaveCount(2);

  await page.unroute(api);
  await expectOrder(page, ['Herring gulls', 'Spring tides']);
  expect(accepted).toEqual([tides.url, gulls.url]);
});

test('a queued save that is refused later stays visible with its reason', async ({ page, context, signIn, site }) => {
  const listener = await signIn();
  const { url, title } = site.publish();
  await page.goto('/');
  await expect(page.getByText('0 of 20 articles')).toBeVisible();
  await context.setOffline(true);
  await addUrl(page, url);
  const others = await Promise.all(
    Array.from({ length: 20 }, (_, number) => listener.api.post('/articles', { url: `${site.origin}/${number}` })),
  );

  await context.setOffline(false);
  await expect(row(page, 'Waiting')).toContainText('Playlist full');

  await listener.api.delete(`/articles/${others[0].id}`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(row(page, title)).toContainText('Ready');
});
