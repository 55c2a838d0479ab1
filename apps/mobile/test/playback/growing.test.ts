import { pass, server } from '../support/launch';
import { app, killAndRestart, listenFor, listenTo, notice, playback, player, studio } from './listen';

async function speak(article, ...range) {
  studio.speak(article, ...range);
  await pass();
}

describe('an article that is still being spoken', () => {
  it('starts by itself once its opening exists', async () => {
    const article = server.add('Tides', { state: 'extracting', audio: null });
    await listenTo(article);
    expect(notice().message).toBe('Reading the page…');
    studio.speak(article, 1);
    await pass(200);
    expect(player).toMatchObject({ playing: true, track: { growing: true, startSec: 0 } });
    expect(notice()).toBeUndefined();
  });

  it('stays silent if the listener paused while it was being prepared', async () => {
    const article = studio.add('Tides', { spoken: 0 });
    await listenTo(article);
    app.pause();
    await speak(article, 3);
    expect(player.playing).toBe(false);
  });

  it('tells the server where the listener is, until the audio is complete', async () => {
    const article = studio.add('Tides', { spoken: 9 });
    await listenTo(article);
    await listenFor(11);
    app.changePreferences({ defaultSpeed: 2 });
    await speak(article);
    await listenFor(20);
    const reports = server.calls('PUT /audio/:id/listener').map(({ body }) => `${body.sentence} at ${body.speed}`);
    expect(reports).toEqual(['0 at 1', '0 at 1', '1 at 1', '1 at 2', '2 at 2']);
    expect(server.calls('GET /articles/:id')).toHaveLength(1);
  });

  it('keeps its stream when the file is complete', async () => {
    const article = studio.add('Tides', { spoken: 5 });
    await listenTo(article);
    await speak(article);
    await listenFor(25);
    expect([player.loads.length, playback().preparedSec]).toEqual([1, null]);
  });

  it('plays from a tapped sentence that was not spoken yet, and goes back from there', async () => {
    const article = studio.add('Tides', { spoken: 2 });
    await listenTo(article);
    app.playArticle(article.id, { sentence: 48 });
    await pass();
    expect([player.playing, notice().message]).toEqual([false, 'Preparing the audio…']);
    await speak(article, 52, 48);
    player.elapse(12);
    expect(player).toMatchObject({ positionSec: 12, label: { beginningSec: 480, lengthSec: 600 } });
    expect(playback()).toMatchObject({ place: { sentence: 49, offsetSec: 2 }, positionSec: 492 });

    app.skipBy(-15);
    await speak(article, 48, 47);
    expect(player).toMatchObject({ playing: true, track: { uri: expect.stringContaining('from-47'), startSec: 0 } });
  });

  it('seeks within the stream only as far as the player knows it', async () => {
    const article = studio.add('Tides', { spoken: 3 });
    await listenTo(article);
    await speak(article, 10);
    await listenFor(6);
    app.seekTo(25);
    expect([player.loads.length, player.positionSec]).toEqual([1, 25]);
    app.seekTo(75);
    await pass();
    expect(player).toMatchObject({ playing: true, track: { uri: expect.stringContaining('from-7'), startSec: 5 } });
  });

  it('keeps the exact place when the sound runs on past the lengths that have arrived', async () => {
    const article = studio.add('Tides', { spoken: 2 });
    await listenTo(article);
    server.delayNextAnswer('PUT /audio/:id/listener');
    player.elapse(57);
    app.pause();
    studio.speak(article);
    await killAndRestart();
    await listenTo(article);
    expect([player.positionSec, playback().place.sentence]).toEqual([57, 5]);
  });

  it('plays at 2.00x on iOS and says so, until the file brings the chosen speed back', async () => {
    player.maxGrowingSpeed = 2;
    app.changePreferences({ defaultSpeed: 2.5 });
    const article = studio.add('Tides', { spoken: 5 });
    await listenTo(article);
    expect(player.speed).toBe(2);
    expect(notice().message).toBe('Playing at 2.00x until the audio is complete, then 2.50x');
    await speak(article);
    await listenFor(11);
    expect(player).toMatchObject({ speed: 2.5, track: { growing: false } });
    expect(Math.abs(player.track.startSec - 10 * Math.round(player.track.startSec / 10))).toBeLessThan(0.3);
    expect(notice()).toBeUndefined();
  });
});

describe('a voice that is made more slowly than it is heard', () => {
  let article;
  beforeEach(async () => {
    app.changePreferences({ defaultSpeed: 2 });
    article = studio.add('Tides', { spoken: 3, pace: 1.5 });
    await listenTo(article);
  });

  it('announces one wait, and then never catches up', async () => {
    expect(notice()).toEqual({
      message: 'Starts in about 2 min, so that it plays without stopping',
      remedy: 'playNow',
    });
    let silentSec = 0;
    for (let spoken = 4; spoken <= 60; spoken += 1) {
      if (!player.playing) silentSec += 10 / 1.5;
      await (player.playing ? player.elapse(10 / 1.5) : pass(10_000 / 1.5));
      expect(player.positionSec).toBeLessThan(10 * (spoken - 1));
      await speak(article, spoken);
    }
    expect(Math.floor(silentSec / 60)).toBe(2);
  });

  it('is waited for as long as it grows, and no longer', async () => {
    const waitMinutes = async (minutes) => (jest.setSystemTime(Date.now() + minutes * 60_000), pass(250));
    for (const spoken of [4, 5]) {
      studio.speak(article, spoken);
      await waitMinutes(8);
    }
    expect(playback().wantsSound).toBe(true);
    await waitMinutes(11);
    expect(playback().wantsSound).toBe(false);
  });

  it('starts at once at a speed that it can keep up with', () => {
    app.changePreferences({ defaultSpeed: 1.2 });
    expect(player.playing).toBe(true);
  });

  it('can be started early, and waits visibly when the listener catches up', () => {
    app.playWithoutWaiting();
    player.elapse(15);
    expect(player.playing).toBe(true);
    player.report('waiting');
    player.report();
    expect([player.playing, playback().wantsSound]).toEqual([false, true]);
    expect(notice().message).toMatch(/^Continues in about/);
  });
});
