import { aborted, refusal } from '../fakes/server';
import { rows } from '../fakes/sqlite';
import { pass, server } from '../support/launch';
import { app, hearOut, killAndRestart, listenTo, playback, player, studio } from './listen';

describe('opening an article', () => {
  it('starts without waiting for the text, with its title and site for the lock screen', async () => {
    server.delayNextAnswer('GET /articles/:id');
    await listenTo(studio.add('Tides'));
    player.elapse(25);
    expect(player).toMatchObject({ playing: true, label: { title: 'Tides', site: 'Harbour Review', lengthSec: 600 } });
    expect(playback()).toMatchObject({ text: null, place: { sentence: 2, offsetSec: 5 } });
  });

  it('waits for a long text on a slow line', async () => {
    const usual = server.routes['GET /articles/:id'];
    server.routes['GET /articles/:id'] = (call) => {
      const slowly = new Promise((resolve) => setTimeout(resolve, 30_000)).then(usual(call).text);
      return { ...usual(call), text: () => Promise.race([slowly, aborted(call.signal)]) };
    };
    await listenTo(studio.add('Tides'));
    await pass(30_000);
    expect(playback().text.blocks).toHaveLength(60);
  });

  it('that has failed leaves the sound and the sleep timer alone', async () => {
    await listenTo(studio.add('Tides'));
    app.planSleep(5);
    await listenTo(server.add('Failed', { state: 'failed', audio: null }));
    expect([player.playing, player.label.title, app.sleepMinutesOf(playback())]).toEqual([true, 'Tides', 5]);
  });

  it('plays only the last of several quick taps, however late the other answers come', async () => {
    const slow = studio.add('Slow', { spoken: 5 });
    const answerSlow = server.delayNextAnswer('PUT /audio/:id/listener');
    await listenTo(slow);
    await listenTo(studio.add('Quick'));
    answerSlow();
    studio.speak(slow);
    await pass(5000);
    expect(player.loads.map(({ label }) => label.title)).toEqual(['Quick']);
  });

  it('plays a download, with its text, without a request', async () => {
    const article = studio.add('Tides');
    await app.syncNow();
    await app.downloadArticle(article.id);
    server.log.length = 0;
    app.playArticle(article.id);
    await pass();
    expect(player).toMatchObject({ playing: true, track: { uri: expect.stringMatching(/^file:/) } });
    expect(playback().text.blocks).toHaveLength(60);
    expect(server.log).toEqual([]);
  });

  it('moves to the earlier item when a new one proves to be its duplicate', async () => {
    const earlier = studio.add('Tides');
    const duplicate = server.add('Short link', { state: 'extracting', audio: null });
    await listenTo(duplicate);
    server.remove(duplicate.id, { mergedInto: earlier.id });
    await app.syncNow();
    await pass();
    expect(player).toMatchObject({ playing: true, track: { label: { title: 'Tides' } } });
  });
});

describe('the position', () => {
  it('moves by audio time on a skip, and stays within the audio', async () => {
    app.changePreferences({ defaultSpeed: 2 });
    await listenTo(studio.add('Tides'));
    const after = (seconds) => (app.skipBy(seconds), player.positionSec);
    expect([after(15), after(15), after(-15), after(-60)]).toEqual([15, 30, 15, 0]);
  });

  it('survives a kill, to within three seconds', async () => {
    const article = studio.add('Tides');
    await listenTo(article);
    player.elapse(125);
    await killAndRestart();
    await listenTo(article);
    expect(player.track.startSec).toBe(123);
  });

  it.each([
    ['exactly in the same voice', 'linda', 123.4],
    ['at its sentence in another', 'john', 120],
  ])('of format 1 is found %s', async (_, voiceId, startSec) => {
    const { id } = studio.add('Tides');
    const position = { voiceId, take: 1, positionSec: 123.4, sentence: 12, speed: 1, heardPercent: 21 };
    rows.set('earmark.positions', JSON.stringify({ state: { [id]: position }, version: 1 }));
    await killAndRestart();
    app.play();
    expect(player).toMatchObject({ playing: true, track: { startSec } });
  });

  it('of format 1 is the top for a finished article, which keeps its mark', async () => {
    const article = studio.add('Tides');
    const position = { voiceId: 'linda', take: 1, positionSec: 600, sentence: 59, speed: 1, heardPercent: 100 };
    rows.set('earmark.positions', JSON.stringify({ state: { [article.id]: position }, version: 1 }));
    await killAndRestart();
    await app.changeVoice(article.id, 'linda');
    await listenTo(article);
    expect(server.calls('POST /articles/:id/audio')[0].body.sentence).toBeUndefined();
    expect([player.playing, player.track.startSec, app.isFinished(article.id)]).toEqual([true, 0, true]);
  });

  it('goes to the top when the article has become shorter than it', async () => {
    const article = studio.add('Tides');
    const usual = server.routes['PUT /audio/:id/listener'];
    server.routes['PUT /audio/:id/listener'] = (call) =>
      call.body.sentence < 60 ? usual(call) : refusal('INVALID_REQUEST');
    app.usePositionsStore.setState({ [article.id]: { sentence: 99, offsetSec: 0, heardPercent: 50 } });
    await listenTo(article);
    expect(player).toMatchObject({ playing: true, positionSec: 0 });
  });

  it("is forgotten, with the mark and the text, when the whole page takes a teaser's place", async () => {
    const [finished, open] = [studio.add('Finished'), studio.add('Open')];
    await listenTo(open);
    await app.downloadArticle(open.id);
    player.elapse(5);
    app.markHeard(finished.id, true);
    for (const { id } of [finished, open]) server.change(id, { wordCount: 4000 });
    await app.syncNow();
    await pass();
    expect(app.isFinished(finished.id)).toBe(false);
    expect(playback()).toMatchObject({ positionSec: 0, wantsSound: true, text: { wordCount: 4000 } });
  });

  it('is kept exactly for each article', async () => {
    const [first, second] = [studio.add('First'), studio.add('Second')];
    await listenTo(first);
    player.elapse(20.5);
    await listenTo(second);
    expect(player.positionSec).toBe(0);
    await listenTo(first);
    expect(player.positionSec).toBe(20.5);
  });
});

describe('the sleep timer', () => {
  it('pauses after so many minutes of listening, across articles and whatever the speed', async () => {
    app.changePreferences({ defaultSpeed: 1.5 });
    studio.add('Second');
    await listenTo(studio.add('First'));
    app.planSleep(5);
    player.elapse(100);
    await hearOut();
    player.elapse(199);
    expect(player.playing).toBe(true);
    player.elapse(2);
    expect(player.playing).toBe(false);
    expect(playback()).toMatchObject({ sleep: null, wantsSound: false });
  });

  it('stands still during a pause', async () => {
    await listenTo(studio.add('Tides'));
    app.planSleep(5);
    player.elapse(61);
    app.pause();
    player.elapse(600);
    app.play();
    player.elapse(1);
    expect(app.sleepMinutesOf(playback())).toBe(4);
  });

  it('can stop at the end of the article', async () => {
    studio.add('Second');
    await listenTo(studio.add('First'));
    app.planSleep('articleEnd');
    player.end();
    expect(player).toMatchObject({ playing: false, track: { label: { title: 'First' } } });
    expect(playback().sleep).toBeNull();
  });

  it.each([
    ['the last article', hearOut],
    ['closing the player', () => app.closeArticle()],
    ['a night without listening', () => (app.pause(), jest.setSystemTime(Date.now() + 8 * 3_600_000))],
  ])('ends with %s', async (_, act) => {
    const article = studio.add('Tides');
    await listenTo(article);
    app.planSleep(5);
    await act();
    await listenTo(article);
    player.elapse(301);
    expect(player.playing).toBe(true);
  });
});

describe('stopping', () => {
  it('follows a call or the lock screen, and does not undo it', async () => {
    await listenTo(studio.add('Tides'));
    player.toggleFromOutside();
    app.changePreferences({ defaultSpeed: 2 });
    expect([playback().wantsSound, player.playing]).toEqual([false, false]);
    player.toggleFromOutside();
    expect([playback().wantsSound, player.playing]).toEqual([true, true]);
  });

  it('keeps playing when the report of a pause comes after the next play', async () => {
    await listenTo(studio.add('Tides'));
    app.pause();
    app.play();
    player.report('paused');
    player.report();
    expect([playback().wantsSound, player.playing]).toEqual([true, true]);
  });

  it.each([
    ['is deleted', (article) => app.deleteWithUndo(article)],
    ['is deleted on another device', (article) => server.remove(article.id) && app.syncNow()],
    ['belongs to someone who signs out', () => app.signOut()],
  ])('lets go of an article that %s', async (_, act) => {
    const article = studio.add('Tides');
    await listenTo(article);
    player.elapse(10);
    await act(article);
    expect(player).toMatchObject({ playing: false, track: undefined });
    await pass(10_000);
    expect(app.usePositionsStore.getState()[article.id]).toBeUndefined();
  });
});
