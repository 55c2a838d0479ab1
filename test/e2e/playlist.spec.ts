import { expect, test } from './support/fixtures';
import { button, download, downloadedFiles, expectOrder, row, swipe } from './support/playlistPage';

let listener, tides;
const onServer = async () => (await listener.api.get('/articles')).articles;

test.beforeEach(async ({ page, signIn, site }) => {
  listener = await signIn();
  tides = await listener.save(site.publish({ title: 'Spring tides' }).url);
  await listener.save(site.publish({ title: 'Herring gulls' }).url);
  await page.goto('/');
});

test('acceptance check 11: Delete article', async ({ page }) => {
  await download(page, 'Spring tides');
  await expect(page.getByText('2 of 20 articles')).toBeVisible();
  expect(await downloadedFiles(page)).toHaveLength(2);

  await swipe(row(page, 'Spring tides'), 'left');

  await expectOrder(page, ['Herring gulls']);
  await expect(page.getByText('1 of 20 articles')).toBeVisible();
  await expect.poll(() => downloadedFiles(page)).toEqual([]);
  expect(await onServer()).toMatchObject([{ title: 'Herring gulls' }]);
  expect((await fetch(tides.audio.fileUrl)).status).toBe(404);
});

test('a swiped row comes back in its place with Undo', async ({ page }) => {
  await row(page, 'Herring gulls').hover();
  const place = await row(page, 'Herring gulls').getByText('Herring gulls').boundingBox();

  await swipe(row(page, 'Herring gulls'), 'left');
  await button(page, 'Undo').click();

  await expectOrder(page, ['Herring gulls', 'Spring tides']);
  await expect.poll(() => row(page, 'Herring gulls').getByText('Herring gulls').boundingBox()).toEqual(place);
  expect(await onServer()).toHaveLength(2);
});

test('a deletion is sent when the page is left before the time for Undo is over', async ({ page }) => {
  await swipe(row(page, 'Herring gulls'), 'left');
  await expectOrder(page, ['Spring tides']);

  await page.goto('about:blank');

  await expect.poll(onServer).toHaveLength(1);
});

test('a swipe to the right makes a favourite, and half a swipe does nothing', async ({ page }) => {
  await swipe(row(page, 'Herring gulls'), 'left', 60);
  await swipe(row(page, 'Spring tides'), 'right');

  await expect.poll(onServer).toMatchObject([{ favourite: false }, { favourite: true }]);
  await expectOrder(page, ['Herring gulls', 'Spring tides']);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expectOrder(page, ['Spring tides']);

  await button(page, 'Remove from favourites').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('articles can be deleted without swiping, by a long press or the Delete key', async ({ page }) => {
  await row(page, 'Spring tides').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: /^Herring gulls/ }).press('Delete');

  await expect.poll(onServer).toEqual([]);
});

test('deleting an article on another device removes its download here', async ({ page }) => {
  await download(page, 'Spring tides');

  await listener.api.delete(`/articles/${tides.id}`);
  await page.reload();

  await expectOrder(page, ['Herring gulls']);
  await expect.poll(() => downloadedFiles(page)).toEqual([]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger swipes a row, and holds it for its menu', async ({ page, context }) => {
    const chromium = await context.newCDPSession(page);
    await row(page, 'Spring tides').tap({ trial: true });
    const { y } = await row(page, 'Spring tides').boundingBox();
    const touch = (type, x?) =>
      chromium.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + 30 }] : [] });

    await touch('touchStart', 100);
    for (let x = 120; x <= 280; x += 20) await touch('touchMove', x);
    await touch('touchEnd');
    await button(row(page, 'Spring tides'), 'Remove from favourites').tap({ trial: true });

    await touch('touchStart', 200);
    await expect(page.getByRole('dialog')).toBeVisible();
    await touch('touchEnd');
    await button(page, 'Download').tap();
    await expect(row(page, 'Spring tides')).toContainText('Downloaded');
  });
});
