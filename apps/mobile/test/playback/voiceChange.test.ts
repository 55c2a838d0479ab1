import { players } from '../fakes/soundPlayer';
import { pass, server } from '../support/launch';
import { app, hearOut, killAndRestart, listenFor, listenTo, notice, playback, player, studio } from './listen';

let article;
beforeEach(async () => {
  article = studio.add('Tides');
  await listenTo(article);
  // In the middle of sentence 5, which Linda begins at 50 seconds and John at 60.
  player.elapse(55);
});

async function changeTo(voiceId) {
  await app.changeVoice(article.id, voiceId);
  await pass();
}

async function speak(...range) {
  studio.speak(article, ...range);
  await pass();
}

const heard = () => [playback().voiceId, playback().positionSec, player.playing];

describe('a change of voice', () => {
  it('has the new voice begin at the next sentence, and the old one read until then', async () => {
    await changeTo('john');
    expect(server.calls('POST /articles/:id/audio')).toMatchObject([{ body: { voiceId: 'john', sentence: 6 } }]);
    await speak(8, 6);
    player.elapse(4);
    expect(heard()).toEqual(['linda', 59, true]);
    expect(notice().message).toBe('The new voice takes over at the next sentence');
    player.elapse(0.8);
    expect(heard()).toEqual(['john', 72, true]);
    expect(notice()).toBeUndefined();
  });

  it('lets the old voice read on when the new one is late', async () => {
    await changeTo('john');
    await listenFor(8);
    await speak(9, 6);
    expect(heard()).toEqual(['linda', 63, true]);
    await listenFor(7);
    expect(playback()).toMatchObject({ voiceId: 'john', place: { sentence: 7 } });
  });

  it('lets the old voice read on after a fault of the player, while the new one has nothing yet', async () => {
    await changeTo('john');
    await listenFor(8);
    player.fail();
    await pass();
    expect(heard()).toEqual(['linda', 63, true]);
  });

  it('does so too when the old voice was itself chosen since the article was opened', async () => {
    await changeTo('john');
    await speak();
    await listenFor(8);
    await changeTo('heart');
    await listenFor(6);
    player.fail();
    await pass();
    expect([playback().voiceId, player.playing]).toEqual(['john', true]);
  });

  it('waits openly for a voice too slow ever to overtake the old one', async () => {
    studio.pace = 0.8;
    await changeTo('john');
    await speak(7, 6);
    await listenFor(5);
    expect(heard()).toEqual(['john', 72, false]);
    expect(notice()).toMatchObject({ message: expect.stringMatching(/^Continues in about/), remedy: 'playNow' });
  });

  it('turns back to the download when the connection goes during that wait', async () => {
    await app.downloadArticle(article.id);
    studio.pace = 0.8;
    await changeTo('john');
    await speak(7, 6);
    await listenFor(5);
    await app.joinNetwork('none');
    await pass(250);
    expect(heard()).toEqual(['linda', 60, true]);
  });

  it('waits out a lost connection, through which the old voice reads on', async () => {
    await changeTo('john');
    await speak(9, 6);
    await app.joinNetwork('none');
    await listenFor(10);
    expect(heard()).toEqual(['linda', 65, true]);
    expect(notice().message).toBe('The new voice takes over when the connection returns');
    await app.joinNetwork('wifi');
    await listenFor(5);
    expect(playback()).toMatchObject({ voiceId: 'john', place: { sentence: 7 } });
  });

  it('takes the next sentence at 3.00x on a locked phone, whose player reports once a second', async () => {
    app.changePreferences({ defaultSpeed: 3 });
    await changeTo('john');
    await speak(12, 6);
    for (const positionSec of [59.5, 62.5]) {
      player.positionSec = positionSec;
      player.report();
    }
    expect(heard()).toEqual(['john', 72, true]);
  });

  it('does not cut into a sentence at 3.00x for a voice that comes in the middle of it', async () => {
    app.changePreferences({ defaultSpeed: 3 });
    await changeTo('john');
    await listenFor(3);
    await speak(12, 6);
    expect(heard()).toEqual(['linda', 64, true]);
  });

  it('has the old voice read after reopening, however late the text arrives', async () => {
    await changeTo('john');
    app.closeArticle();
    const release = server.delayNextAnswer('GET /articles/:id');
    await listenTo(article);
    await pass(6000);
    release();
    await pass();
    expect(heard()).toEqual(['linda', 55, true]);
  });

  it.each([
    ['reopening', () => app.closeArticle()],
    ['a restart', () => (app.pause(), killAndRestart())],
  ])('still has the old voice read after %s', async (_, interrupt) => {
    await changeTo('john');
    await interrupt();
    await listenTo(article);
    expect(heard()).toEqual(['linda', 55, true]);
    await speak(8, 5);
    await listenFor(5);
    expect(playback()).toMatchObject({ voiceId: 'john', place: { sentence: 6 }, sounding: true });
  });

  it('leaves a finished article finished, and Play starts from the top', async () => {
    await hearOut();
    await changeTo('john');
    await speak(3);
    expect([app.isFinished(article.id), player.playing]).toEqual([true, false]);
    app.play();
    expect(heard()).toEqual(['john', 0, true]);
  });

  it('goes back to a voice whose audio exists, and the abandoned voice stays away', async () => {
    await changeTo('john');
    await speak(8, 6);
    await listenFor(8);
    await changeTo('linda');
    await listenFor(20);
    expect(player.loads.map(({ uri }) => /linda|john/.exec(uri)[0])).toEqual(['linda', 'john', 'linda']);
    expect(player.track.startSec).toBe(70);
  });

  it('can be called off before the new voice has taken over', async () => {
    await changeTo('john');
    await speak(8, 6);
    await changeTo('linda');
    await listenFor(10);
    expect(player.loads).toHaveLength(1);
  });

  it('leaves the old voice playing, and says so, when the new one fails', async () => {
    await changeTo('john');
    studio.failNewVoice(article);
    await pass();
    expect(heard()).toEqual(['linda', 55, true]);
    expect(app.toast().message).toBe("This voice isn't available right now");
    expect(notice()).toBeUndefined();
  });

  it('finds the remembered sentence when the voice was changed on another device', async () => {
    app.closeArticle();
    await changeTo('john');
    await speak();
    await listenTo(article);
    expect(heard()).toEqual(['john', 60, true]);
  });
});

describe("a voice's sample", () => {
  const sample = { id: 'heart', previewUrl: 'https://earmark.test/previews/heart' };

  it('pauses the article, stays off the lock screen, and gives way again', () => {
    app.startPreview(sample);
    expect([player.playing, players[1].playing, players[1].track.label]).toEqual([false, true, undefined]);
    players[1].end();
    expect(heard()).toEqual(['linda', 55, true]);
  });

  it('leaves a paused article paused', () => {
    app.pause();
    app.startPreview(sample);
    app.stopPreview();
    expect([player.playing, players[1].playing]).toEqual([false, false]);
  });

  it('stops when the article is played', () => {
    app.startPreview(sample);
    app.play();
    expect([player.playing, players[1].playing]).toEqual([true, false]);
  });

  it("plays at the listener's speed", () => {
    app.changePreferences({ defaultSpeed: 1.37 });
    app.startPreview(sample);
    expect(players[1].speed).toBe(1.37);
  });

  it('gives up when no sound comes, and the article goes on', async () => {
    app.startPreview(sample);
    await pass(15_000);
    expect(app.toast().message).toBe('This sample is taking too long. Try again in a moment');
    expect([player.playing, players[1].playing]).toEqual([true, false]);
  });

  it('says when it cannot be played', () => {
    app.startPreview(sample);
    players[1].fail();
    expect(app.toast().message).toBe("This voice isn't available right now");
    expect(player.playing).toBe(true);
  });
});
