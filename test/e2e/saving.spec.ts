import { writeArticle } from '../support/site';
import { expectSound } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { addUrl, button, expectOrder, row, rows, share } from './support/playlistPage';

const html = { 'content-type': 'text/html; charset=utf-8' };

const fillPlaylist = ({ api }, { origin }) =>
  Promise.all(Array.from({ length: 20 }, (_, number) => api.post('/articles', { url: `${origin}/${number}` })));

test('acceptance check 1: Share to an empty playlist', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const article = writeArticle({ title: 'The harbour reopens' });
  let letThePageLoad;
  const permission = new Promise((resolve) => (letThePageLoad = resolve));
  const url = site.serve((_, response) => permission.then(() => response.writeHead(200, html).end(article.html)));
  await page.goto('/');
  await expect(page.getByText('Share an article from any app or tap + to add one.')).toBeVisible();

  await share(page, url);
  await expect(rows(page)).toContainText('Processing');
  letThePageLoad();
  await expect(page.getByRole('heading', { name: 'Saved to playlist' })).toBeVisible();
  await button(page, 'Done').click();

  await expect(button(page, 'The harbour reopens, Harbour Review, 1 min, Ready')).toBeVisible();
  expect((await listener.api.get('/articles')).articles).toMatchObject([{ url, source: 'share' }]);
});

test('acceptance check 2: Playlist limit', async ({ page, signIn, site }) => {
  const listener = await signIn();
  await fillPlaylist(listener, site);
  const { url } = site.publish();
  await page.goto('/');
  await expect(page.getByText('20 of 20 articles')).toBeVisible();

  for (const save of [addUrl, share]) {
    await save(page, url);
    await expect(page.getByRole('dialog')).toContainText('Playlist full');
    await button(page.getByRole('dialog'), 'Upgrade').click();
    await expect(page).toHaveURL('/subscription');
  }
  expect((await listener.api.get('/articles')).articles).toHaveLength(20);
});

test('acceptance check 6: Duplicate save', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const tides = await listener.save(site.publish({ title: 'Spring tides' }).url);
  await listener.save(site.publish({ title: 'Herring gulls' }).url);
  const usage = await listener.api.get('/usage');
  await page.goto('/');
  await expectOrder(page, ['Herring gulls', 'Spring tides']);

  await share(page, `${tides.url}?utm_source=newsletter#comments`);

  await expect(page.getByRole('heading', { name: 'Already saved' })).toBeVisible();
  await expectOrder(page, ['Spring tides', 'Herring gulls']);
  expect(await listener.api.get('/usage')).toEqual(usage);
});

test('acceptance check 7: Quota exceeded', async ({ page, signIn, site }) => {
  const listener = await signIn({ secondsUsed: 28 * 60 });
  await page.goto('/');

  await addUrl(page, site.publish({ words: 700 }).url);

  await expect(row(page, 'Failed')).toContainText('Not enough listening minutes left this month');
  expect((await listener.api.get('/articles')).articles).toMatchObject([
    { estMinutes: 5, errorCode: 'QUOTA_EXCEEDED' },
  ]);
  await button(rows(page), 'Upgrade').click();
  await expect(page).toHaveURL('/subscription');
});

test('acceptance check 10: Unsupported language', async ({ page, signIn, site }) => {
  await signIn();
  await page.goto('/');

  await addUrl(page, site.publish({ language: 'sw' }).url);

  await expect(row(page, 'Failed')).toContainText('Language not supported yet');
  await expect(row(page, 'Failed')).toContainText('It seems to be in Swahili');
});

test('a share can be heard straight from its confirmation', async ({ page, signIn, site }) => {
  await signIn();
  const { url, title } = site.publish();
  await share(page, `Worth hearing: ${url}, I think.`);
  await button(page, 'Listen now').click();
  await expectSound(page, title);
});

test('a share that then fails gives its cause, and opens the original', async ({ page, signIn, site }) => {
  await signIn();
  const url = site.serve((_, response) => response.writeHead(402, html).end('Members only'));
  await share(page, url);

  const card = page.getByRole('dialog');
  await expect(card).toContainText("Couldn't read this page");
  await expect(card).toContainText('paywall or sign-in');
  await expect(button(card, 'Listen now')).toBeHidden();
  const [tab] = await Promise.all([page.context().waitForEvent('page'), button(card, 'Open original').click()]);
  await expect(tab).toHaveURL(url);
});

test('a share to a full playlist waits, and is saved once there is room', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const [first] = await fillPlaylist(listener, site);
  const { url, title } = site.publish();
  await share(page, url);
  await button(page, 'Not now').click();
  await expect(row(page, 'Waiting')).toContainText('Playlist full');

  await listener.api.delete(`/articles/${first.id}`);
  await page.reload();
  await expect(row(page, title)).toContainText('Ready');
});

test('an article that lacked minutes offers to listen after an upgrade', async ({
  page,
  signIn,
  newListener,
  site,
}) => {
  const listener = await signIn({ secondsUsed: 30 * 60 });
  const { title } = await listener.save(site.publish().url);
  await newListener({ email: listener.email, tier: 'premium' });
  await page.goto('/');

  await button(row(page, title), 'Listen').click();
  await expectSound(page, title);
});

test('shared text without a link is explained', async ({ page, signIn }) => {
  const listener = await signIn();
  await share(page, 'Milk, eggs and a book on Node.js');
  await expect(page.getByRole('heading', { name: 'No link found' })).toBeVisible();
  expect((await listener.api.get('/articles')).articles).toEqual([]);
});

test('a short link to a saved article ends as that one item, on top', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const tides = await listener.save(site.publish({ title: 'Spring tides' }).url);
  await listener.save(site.publish({ title: 'Herring gulls' }).url);
  await page.goto('/');

  await addUrl(
    page,
    site.serve((_, response) => response.writeHead(301, { location: tides.url }).end()),
  );

  await expect(page.getByText('Already saved. Moved to the top').first()).toBeVisible();
  await expectOrder(page, ['Spring tides', 'Herring gulls']);
});

test('the Add sheet refuses a malformed address, and pastes an unusual one whole', async ({
  page,
  context,
  signIn,
  site,
}) => {
  const listener = await signIn();
  const address = `${site.origin}/wiki/Прилив_(море),_2026`;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');

  await addUrl(page, 'not an address');
  await expect(page.getByText('Enter a web address, such as example.com/story')).toBeVisible();

  await page.evaluate((text) => navigator.clipboard.writeText(text), `Look (${address})`);
  await button(page, 'Clear').click();
  await button(page, 'Paste').click();
  await expect(page.getByRole('textbox')).toHaveValue(encodeURI(address));
  await page.getByRole('textbox').press('Enter');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await listener.api.get('/articles')).articles).toMatchObject([{ url: encodeURI(address) }]);
});

test('a site that was down gives its reason, and Retry works once it is back', async ({ page, signIn, site }) => {
  await signIn();
  const article = writeArticle();
  let status = 503;
  await page.goto('/');
  await addUrl(
    page,
    site.serve((_, response) => response.writeHead(status, html).end(article.html)),
  );
  await expect(rows(page)).toContainText("Couldn't reach this site");

  status = 200;
  await button(page, 'Retry').click();

  await expect(row(page, article.title)).toContainText('Ready');
});
