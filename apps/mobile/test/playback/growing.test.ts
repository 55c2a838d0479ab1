import { pass, server } from '../support/launch';
import { app, notice, listenTo, playback, player, studio } from './listen';

async function speak(article, sentences?) {
  studio.speak(article, sentences);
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

  it('asks only for the sentences that are new', async () => {
    const article = studio.add('Tides', { spoken: 2 });
    await listenTo(article);
    await speak(article, 5);
    expect(playback().audio.sentences.map(({ block }) => block)).toEqual([0, 1, 2, 3, 4]);
    expect(server.calls('GET /audio/:id').map(({ query }) => query.get('sentencesFrom'))).toEqual([null, '2', '5']);
  });

  it('moves to the finished file between two sentences', async () => {
    const article = studio.add('Tides', { spoken: 5 });
    await listenTo(article);
    player.elapse(12);
    await speak(article);
    player.elapse(7);
    expect(player.track.growing).toBe(true);
    player.elapse(1);
    expect(player).toMatchObject({ playing: true, positionSec: 20, track: { growing: false, startSec: 19.5 } });
  });

  it('seeks no further than what is prepared, on a playlist that reaches there', async () => {
    const article = studio.add('Tides', { spoken: 2 });
    await listenTo(article);
    await speak(article, 10);
    app.seekTo(500);
    expect(player).toMatchObject({ playing: true, track: { growing: true, startSec: 99 } });
  });

  it('plays at 2.00x on iOS and says so, until the file brings the chosen speed back', async () => {
    player.maxGrowingSpeed = 2;
    app.changePreferences({ defaultSpeed: 2.5 });
    const article = studio.add('Tides', { spoken: 5 });
    await listenTo(article);
    expect(player.speed).toBe(2);
    expect(notice().message).toBe('Playing at 2.00x until the audio is complete, then 2.50x');
    await speak(article);
    player.elapse(5);
    expect(player.speed).toBe(2.5);
    expect(notice()).toBeUndefined();
  });

  it('continues at the same sentence after the server has had to start again', async () => {
    const article = studio.add('Tides', { spoken: 5 });
    await listenTo(article);
    player.elapse(34);
    studio.crash(article);
    await pass();
    await speak(article, 2);
    expect(player.playing).toBe(false);
    await speak(article, 6);
    expect(player).toMatchObject({ playing: true, track: { startSec: 30, uri: expect.stringContaining('take-2') } });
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
      player.elapse(10 / 1.5);
      expect(player.positionSec).toBeLessThan(playback().audio.durationSec);
      await speak(article, spoken);
    }
    expect(Math.round(silentSec / 60)).toBe(2);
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

  it('stutters rather than falling silent where silence would suspend the app', () => {
    app.playWithoutWaiting();
    player.suspendedBySilence = true;
    player.elapse(15);
    player.report('waiting');
    expect(player.playing).toBe(true);
  });
});
