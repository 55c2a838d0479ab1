import { pass, server } from '../support/launch';
import { app, killAndRestart, listenTo, playback, player, studio } from './listen';

describe('opening an article', () => {
  it('starts a ready one before any answer arrives, with its title and site for the lock screen', async () => {
    const { id } = studio.add('Tides');
    await app.syncNow();
    app.openArticle(id, 'all');
    expect(player).toMatchObject({ playing: true, track: { label: { title: 'Tides', site: 'Harbour Review' } } });
    await pass();
    expect(player.loads).toHaveLength(1);
    expect(playback().audio.sentences).toHaveLength(60);
  });

  it('plays only the last of several quick taps, however late the other answers come', async () => {
    const slow = studio.add('Slow', { spoken: 5 });
    const answerSlow = server.delayNextAnswer('GET /audio/:id');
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
    app.openArticle(article.id, 'all');
    await pass();
    expect(player).toMatchObject({ playing: true, track: { uri: expect.stringMatching(/^file:/) } });
    expect(playback().blocks).toHaveLength(60);
    expect(server.log).toEqual([]);
  });

  it('moves to the earlier item when a new one proves to be its duplicate', async () => {
    const earlier = studio.add('Tides');
    const duplicate = server.add('Short link', { state: 'extracting', audio: null });
    await listenTo(duplicate);
    server.remove(duplicate.id, { mergedInto: earlier.id });
    await app.syncNow();
    expect(player).toMatchObject({ playing: true, track: { label: { title: 'Tides' } } });
  });
});

describe('the position', () => {
  it('moves by audio time on a skip, and stays within the audio', async () => {
    app.changePreferences({ defaultSpeed: 2 });
    await listenTo(studio.add('Tides'));
    const after = (seconds) => (app.skipBy(seconds), player.positionSec);
    expect([after(15), after(15), after(-15), after(-60), after(9999)]).toEqual([15, 30, 15, 0, 599]);
  });

  it('survives a kill, to within three seconds', async () => {
    const article = studio.add('Tides');
    await listenTo(article);
    player.elapse(125);
    await killAndRestart();
    await listenTo(article);
    expect(player.track.startSec).toBe(123);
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

describe('the end of an article', () => {
  it('starts the next playable one at the same speed', async () => {
    studio.add('Third');
    server.add('Failed', { state: 'failed', audio: null });
    studio.add('Silent so far', { spoken: 0 });
    await listenTo(studio.add('First'));
    app.changePreferences({ defaultSpeed: 1.37 });
    player.end();
    expect(player).toMatchObject({ playing: true, speed: 1.37, track: { label: { title: 'Third' } } });
  });

  it('stays within the favourites, also when the article has lost its star', async () => {
    studio.add('Starred', { favourite: true });
    studio.add('Plain');
    const first = studio.add('First', { favourite: true });
    await listenTo(first, 'favourites');
    await app.toggleFavourite(first.id);
    player.end();
    expect(player.track.label.title).toBe('Starred');
  });

  it('stops after the last one, which then plays again from its start', async () => {
    const article = studio.add('Only');
    await listenTo(article);
    app.seekTo(599);
    player.end();
    expect(playback().wantsSound).toBe(false);
    expect(app.findResumePlace(article.id)).toBeUndefined();
    app.play();
    expect(player).toMatchObject({ playing: true, positionSec: 0 });
  });
});

describe('the sleep timer', () => {
  it('pauses after so many minutes of listening, across articles and whatever the speed', async () => {
    app.changePreferences({ defaultSpeed: 1.5 });
    studio.add('Second');
    await listenTo(studio.add('First'));
    app.planSleep(5);
    player.elapse(100);
    player.end();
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
    expect(app.findResumePlace(article.id)).toBeUndefined();
  });
});
