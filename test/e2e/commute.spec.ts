import { writeArticle } from '../support/site';
import { expectSound, readClock } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { button, openArticle } from './support/playlistPage';

test('a commute: one tap plays each unheard article once, across a restart and a dropped connection', async ({
  page,
  context,
  signIn,
  site,
}) => {
  const listener = await signIn({ tier: 'unlimited' });
  await listener.api.patch('/account', { defaultSpeed: 3 });
  const save = (title, language?) => listener.save(site.publish({ title, language }).url);
  // Oldest first, so the playlist shows them the other way round.
  await save('Am Hafen', 'de');
  const begun = await save('Begun yesterday');
  expect(await save('Habari za bandari', 'sw')).toMatchObject({ state: 'failed' });
  await save('Die Gezeiten', 'de');
  const finished = await save('Finished yesterday');
  await save('The first tap');
  await save('A newer save');
  await page.evaluate((state) => localStorage.setItem('earmark.positions', JSON.stringify({ state, version: 1 })), {
    [begun.id]: { voiceId: begun.audio.voiceId, sentence: 2, offsetSec: 0, heardPercent: 30 },
    [finished.id]: { heardPercent: 100 },
  });

  const heard = [];
  await page.exposeFunction('noteHeard', (event) => heard.push(event));
  await page.addInitScript(() => {
    const note = ({ type, target }) => globalThis.noteHeard({ type, title: target.title, sec: target.currentTime });
    for (const type of ['playing', 'ended']) document.addEventListener(type, note, { capture: true });
  });
  const starts = (title) => heard.filter((event) => event.type === 'playing' && event.title === title);
  const ended = () => heard.filter(({ type }) => type === 'ended').map(({ title }) => title);

  await page.goto('/');
  await openArticle(page, 'The first tap');
  await button(page, 'Back').click();

  await page.waitForFunction(() => document.querySelector('audio[title="Die Gezeiten"]')?.currentTime > 4);
  await page.reload();
  await expect(button(page, 'Open player, Die Gezeiten')).toBeVisible();
  expect(await readClock(page)).toBeNull();
  await button(page, 'Play').click();

  await page.waitForFunction(() => document.querySelector('audio[title="Begun yesterday"]')?.readyState === 4);
  await context.setOffline(true);
  await expect(button(page, 'Open player, Am Hafen')).toContainText('Needs connection. Starts when it returns');
  await context.setOffline(false);

  // Saved from the desktop on the way, and still being read when its turn comes.
  await page.waitForFunction(() => document.querySelector('audio[title="A newer save"]'));
  const { html } = writeArticle({ title: 'Saved on the way' });
  let releasePage;
  const released = new Promise((resolve) => (releasePage = resolve));
  await listener.api.post('/articles', {
    url: site.serve((_, response) =>
      released.then(() => response.writeHead(200, { 'content-type': 'text/html' }).end(html)),
    ),
  });
  await expect(page.getByRole('button', { name: /^Open player/ })).toContainText('Reading the page…');
  releasePage();
  await expectSound(page, 'Saved on the way');
  await expect(button(page, 'Play')).toBeVisible();

  const order = ['The first tap', 'Die Gezeiten', 'Begun yesterday', 'Am Hafen', 'A newer save', 'Saved on the way'];
  expect(ended()).toEqual(order);
  expect([...new Set(heard.map(({ title }) => title))]).toEqual(order);
  const { sentences } = await listener.api.get(`/audio/${begun.audio.id}`);
  expect(starts('Begun yesterday')[0].sec).toBeGreaterThan(sentences[2].startSec - 0.1);
  expect(starts('Die Gezeiten').at(-1).sec).toBeGreaterThan(2.9);
});
