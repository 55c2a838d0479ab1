import { pass, server } from '../support/launch';
import { app, notice, listenTo, playback, player, studio } from './listen';

let article;
beforeEach(async () => {
  article = studio.add('Tides');
  app.changePreferences({ defaultSpeed: 2 });
  await listenTo(article);
  player.elapse(21);
});

async function fail() {
  player.fail();
  await pass();
}

it('replaces an expired address and resumes at the same place and speed', async () => {
  const expired = player.track.uri;
  await fail();
  expect(player.track.uri).not.toBe(expired);
  expect(player).toMatchObject({ playing: true, positionSec: 42, speed: 2 });
});

it('resumes when a dropped connection returns, with no timer running', async () => {
  await app.joinNetwork('none');
  await fail();
  expect(notice().message).toBe('Needs connection. Continues when it returns');
  await app.joinNetwork('cellular');
  expect(player).toMatchObject({ playing: true, positionSec: 42 });
});

it('does not wait for a stalled player to notice that the connection is back', async () => {
  await app.joinNetwork('none');
  player.report('waiting');
  await app.joinNetwork('wifi');
  expect(player.loads).toHaveLength(2);
  expect(player).toMatchObject({ playing: true, positionSec: 42 });
});

it('stays paused when the connection returns, if the listener gave up', async () => {
  await app.joinNetwork('none');
  await fail();
  app.pause();
  await app.joinNetwork('wifi');
  expect([player.playing, playback().positionSec]).toEqual([false, 42]);
});

it('keeps the place but does not start by itself after a long outage', async () => {
  await app.joinNetwork('none');
  await fail();
  jest.setSystemTime(Date.now() + 11 * 60_000);
  await app.joinNetwork('wifi');
  expect(player).toMatchObject({ playing: false, positionSec: 42 });
  expect(playback().wantsSound).toBe(false);
});

it('turns to a download that finished meanwhile', async () => {
  await app.downloadArticle(article.id);
  await app.joinNetwork('none');
  player.report('waiting');
  await pass();
  expect(player).toMatchObject({ playing: true, positionSec: 42, track: { uri: expect.stringMatching(/^file:/) } });
});

it('keeps trying at one place for twelve seconds, then gives up, and tries again when asked', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const beganAt = Date.now();
  while (playback().wantsSound) await (player.playing ? fail() : pass(250));
  expect(Date.now() - beganAt).toBe(12_000);
  expect(player.playing).toBe(false);
  expect(notice()).toEqual({ message: "Couldn't play this audio", remedy: 'retry' });
  expect(warn).toHaveBeenCalledWith(new Error('Source error'));
  app.play();
  await pass();
  expect(player).toMatchObject({ playing: true, positionSec: 42 });
});

it('survives any number of failures along a journey', async () => {
  for (let tunnel = 0; tunnel < 6; tunnel += 1) {
    await fail();
    player.elapse(10);
  }
  expect(player).toMatchObject({ playing: true, positionSec: 162 });
});

it('says that an article which is not downloaded needs a connection, and starts it when there is one', async () => {
  const other = studio.add('Other');
  await app.syncNow();
  await app.joinNetwork('none');
  await listenTo(other);
  expect(notice().message).toBe('Needs connection. Starts when it returns');
  server.reach = 'answers';
  await pass(2000);
  expect(playback().text.blocks).toHaveLength(60);
  expect(player).toMatchObject({ playing: true, track: { label: { title: 'Other' } } });
});
