import { pass, server } from '../support/launch';
import { app, hearOut, killAndRestart, listenTo, notice, playback, player, studio } from './listen';

/** Gives the articles in the playlist's order. */
const addAll = (...titles) =>
  titles
    .reverse()
    .map((title) => studio.add(title))
    .reverse();
const openTitle = () => app.findArticle(playback().articleId)?.title;

async function hearEverything() {
  const titles = [];
  while (player.playing && titles.length < 10) {
    titles.push(openTitle());
    await hearOut();
  }
  return titles.join(' ');
}

describe('the next article', () => {
  it('is the next unfinished one, wrapping to newer saves', async () => {
    const [, b, c] = addAll('A', 'B', 'C', 'D');
    server.add('Failed', { state: 'failed', audio: null });
    app.markHeard(c.id, true);
    await listenTo(b);
    studio.add('New');
    app.seekTo(595);
    await pass();
    expect(await hearEverything()).toBe('B D New A');
    expect([app.isFinished(c.id), playback().wantsSound]).toEqual([true, false]);
  });

  it('follows the list as it was shown, also after a restart', async () => {
    const [, , , oldest] = addAll('Tide one', 'Tide two', 'Bees', 'Tide three');
    await listenTo(oldest, { search: 'tide', sort: 'oldest' });
    await killAndRestart();
    app.play();
    expect(await hearEverything()).toBe('Tide three Tide two Tide one');
  });

  it('stays within the favourites, also when the article has lost its star', async () => {
    studio.add('Starred', { favourite: true });
    studio.add('Plain');
    const first = studio.add('First', { favourite: true });
    await listenTo(first, { tab: 'favourites' });
    await app.toggleFavourite(first.id);
    expect(await hearEverything()).toBe('First Starred');
  });

  it('is one that was put next, after which the list goes on where it was', async () => {
    const [a, , c] = addAll('A', 'B', 'C', 'D');
    await listenTo(a);
    app.putNext(c.id);
    expect(await hearEverything()).toBe('A C B D');
  });

  it('is not one that was put next and has been heard since', async () => {
    const [a, , c] = addAll('A', 'B', 'C');
    await listenTo(a);
    app.putNext(c.id);
    app.markHeard(c.id, true);
    expect(await hearEverything()).toBe('A B');
  });

  it('comes from the whole playlist when listening did not begin in a list', async () => {
    const [shared, , tides] = addAll('Shared', 'Bees', 'Tides');
    await listenTo(tides, { search: 'tides' });
    app.playArticle(shared.id);
    await pass();
    expect(await hearEverything()).toBe('Shared Bees Tides');
  });

  it('starts after a pause, at the same speed', async () => {
    await listenTo(addAll('A', 'B')[0]);
    app.changePreferences({ defaultSpeed: 1.37 });
    player.end();
    await pass(900);
    expect(player.playing).toBe(false);
    await pass(100);
    expect(player).toMatchObject({ playing: true, speed: 1.37, positionSec: 0, label: { title: 'B' } });
  });

  it('follows a skip past the end', async () => {
    const [a] = addAll('A', 'B');
    await listenTo(a);
    app.seekTo(590);
    app.skipBy(15);
    expect([app.isFinished(a.id), openTitle()]).toEqual([true, 'B']);
  });

  it('is waited for while it is being read, and passed over if that fails', async () => {
    studio.add('Last');
    const doomed = server.add('Doomed', { state: 'extracting', audio: null });
    const slow = server.add('Slow', { state: 'extracting', audio: null });
    await listenTo(studio.add('First'));
    await hearOut();
    expect([openTitle(), notice().message]).toEqual(['Slow', 'Reading the page…']);
    studio.speak(slow);
    await pass(1000);
    await hearOut();
    server.change(doomed.id, { state: 'failed' });
    await pass(1000);
    expect([openTitle(), player.playing, app.isFinished(slow.id)]).toEqual(['Last', true, true]);
  });

  describe('without a signal', () => {
    beforeEach(async () => {
      const [a, , c] = addAll('A', 'B', 'C');
      await listenTo(a);
      await app.downloadArticle(c.id);
      await app.joinNetwork('none');
      await hearOut();
      await pass(20_000);
    });

    it('is waited for through a tunnel', async () => {
      expect(notice().message).toBe('Needs connection. Starts when it returns');
      await app.joinNetwork('cellular');
      expect(await hearEverything()).toBe('B C');
    });

    it('gives way to a download after half a minute, and is heard later', async () => {
      await pass(11_000);
      await app.joinNetwork('cellular');
      expect(await hearEverything()).toBe('C B');
    });
  });
});

describe('Next and Previous', () => {
  it('keep the place in each article', async () => {
    await listenTo(addAll('A', 'B', 'C')[1]);
    player.elapse(42);
    const press = async (name) => (player.command({ name }), await pass(), `${openTitle()} ${player.positionSec}`);
    expect([await press('next'), await press('previous'), await press('previous')]).toEqual(['C 0', 'B 42', 'A 0']);
    expect([await press('previous'), await press('next')]).toEqual(['A 0', 'B 42']);
  });

  it('leave a finished article its mark, unless it is really heard again', async () => {
    const [a] = addAll('A', 'B');
    await listenTo(a);
    await hearOut();
    app.goToPrevious();
    await pass();
    player.elapse(5);
    expect([openTitle(), app.isFinished(a.id)]).toEqual(['A', true]);
    player.elapse(15);
    expect(app.isFinished(a.id)).toBe(false);
  });
});

describe('opening the app', () => {
  it('offers the last unfinished article, paused at its place and off the lock screen', async () => {
    const [a, b] = addAll('A', 'B');
    await listenTo(b);
    player.elapse(42);
    app.markHeard(a.id, true);
    await killAndRestart();
    expect(playback()).toMatchObject({ articleId: b.id, positionSec: 42, wantsSound: false });
    expect([player.label, player.track]).toEqual([undefined, undefined]);
    app.play();
    expect(player).toMatchObject({ playing: true, positionSec: 42 });
  });

  it('does not bring back a player that was closed since', async () => {
    await listenTo(studio.add('A'));
    await killAndRestart();
    app.closeArticle();
    studio.add('B');
    await app.syncNow();
    expect(playback().articleId).toBeNull();
  });
});

it('moves on when the playing article is marked as heard, and starts it afresh once marked as unheard', async () => {
  const [a] = addAll('A', 'B');
  await listenTo(a);
  player.elapse(42);
  app.markHeard(a.id, true);
  app.markHeard(a.id, false);
  await pass(1000);
  await hearOut();
  expect(player.loads.map(({ label, startSec }) => `${label.title} ${startSec}`)).toEqual(['A 0', 'B 0', 'A 0']);
});

it('cues an article that is put next while nothing is open', async () => {
  const [a] = addAll('A');
  await app.syncNow();
  app.putNext(a.id);
  expect(playback()).toMatchObject({ articleId: a.id, wantsSound: false });
});
