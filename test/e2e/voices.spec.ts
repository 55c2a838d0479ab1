import { expectSound, measurePitch, readClock } from './support/audioClock';
import { expect, test } from './support/fixtures';
import { closeSheet, listenTo } from './support/player';
import { button } from './support/playlistPage';

async function standardPair({ api }) {
  const { voices } = await api.get('/voices?language=en');
  return Object.fromEntries(voices.filter(({ premium }) => !premium).map((voice) => [voice.gender, voice]));
}

const rowOf = (page, { name }) => page.getByRole('radio', { name: new RegExp(`^${name},`) });

test('a new listener hears and picks the male voice before spending any minutes', async ({ page, signIn, site }) => {
  const listener = await signIn();
  const { male } = await standardPair(listener);
  await page.goto('/');

  await button(page, `Hear ${male.name}`).click();
  await expect
    .poll(() => page.locator('audio').evaluate(({ currentTime }: HTMLAudioElement) => currentTime))
    .toBeGreaterThan(0);
  await page.getByRole('radio', { name: /^Male/ }).click();

  await expect.poll(() => listener.api.get('/account')).toMatchObject({ voiceGender: 'male' });
  expect(await listener.api.get('/usage')).toMatchObject({ secondsSynthesized: 0 });
  expect((await listener.save(site.publish().url)).audio.voiceId).toBe(male.id);
});

test('a change of voice shows its cost and continues at the same sentence, and going back is free', async ({
  page,
  signIn,
  site,
}) => {
  const listener = await signIn();
  const { female, male } = await standardPair(listener);
  const article = await listener.save(site.publish({ words: 250 }).url);
  await listenTo(page, article.title);
  const femalePitch = await measurePitch(page);
  await button(page, 'Pause').click();
  await page.getByRole('slider', { name: 'Position' }).click();
  const { seconds } = await readClock(page);
  const { sentences } = await listener.api.get(`/audio/${article.audio.id}`);
  const sentence = sentences.findLastIndex(({ startSec }) => startSec <= seconds + 0.02);

  await button(page, `Voice, ${female.name}`).click();
  await rowOf(page, male).click();
  await expect(page.getByText(`${male.name} uses about ${article.estMinutes} min`)).toBeVisible();
  const order = page.waitForRequest(`**/articles/${article.id}/audio`);
  await button(page, `Switch to ${male.name}`).click();
  expect((await order).postDataJSON()).toMatchObject({ voiceId: male.id, sentence });

  await expect(button(page, `Voice, ${male.name}`)).toBeVisible();
  await listener.settled(article.id);
  await button(page, 'Play').click();
  await expectSound(page);
  expect(await measurePitch(page)).toBeLessThan(femalePitch * 0.8);

  const usage = await listener.api.get('/usage');
  await button(page, `Voice, ${male.name}`).click();
  await rowOf(page, female).click();
  await expect.poll(async () => (await readClock(page)).source).toContain(article.audio.id);
  await expectSound(page);
  expect(await listener.api.get('/usage')).toEqual(usage);
});

test('a change that the minutes do not cover leaves the article playing', async ({ page, signIn, site }) => {
  const listener = await signIn({ secondsUsed: 28 * 60 });
  const { female, male } = await standardPair(listener);
  const article = await listener.save(site.publish({ words: 250 }).url);
  await listenTo(page, article.title);

  await button(page, `Voice, ${female.name}`).click();
  await rowOf(page, male).click();
  await expect(page.getByText('you have no minutes left this month')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Upgrade' })).toBeVisible();

  await closeSheet(page);
  await expectSound(page, article.title);
  await expect(button(page, `Voice, ${female.name}`)).toBeVisible();
});

test('a new default changes no other language, and is offered to the unheard articles', async ({
  page,
  signIn,
  site,
}) => {
  const listener = await signIn();
  const { male } = await standardPair(listener);
  const article = await listener.save(site.publish().url);
  await page.goto('/');
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Default voices' }).click();

  await page.getByRole('button', { name: /^English/ }).click();
  await rowOf(page, male).click();
  await expect(rowOf(page, male)).toBeChecked();
  await button(page, 'Close').click();
  await expect(page.getByText(`Switching to ${male.name} uses about 1 min of the 29 you have left.`)).toBeVisible();
  await button(page, 'Re-voice').click();

  await expect(page.getByRole('button', { name: /^French.*female/ })).toBeVisible();
  await expect.poll(() => listener.settled(article.id)).toMatchObject({ audio: { voiceId: male.id } });
});
