import { players } from '../fakes/soundPlayer';
import { pass } from '../support/launch';
import { app, notice, listenTo, playback, player, studio } from './listen';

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

async function speak(sentences?) {
  studio.speak(article, sentences);
  await pass();
}

const heard = () => [playback().audio.voiceId, player.positionSec, player.playing];

describe('a change of voice', () => {
  it('keeps the old voice playing until the new one has reached the sentence', async () => {
    await changeTo('john');
    await speak(5);
    expect(heard()).toEqual(['linda', 55, true]);
    expect(notice().message).toBe('The new voice takes over when it reaches this sentence');
    await speak(7);
    expect(heard()).toEqual(['john', 60, true]);
    expect(notice()).toBeUndefined();
  });

  it('is immediate for a voice whose audio exists, and the abandoned voice stays away', async () => {
    await changeTo('john');
    await speak(7);
    await changeTo('linda');
    await speak();
    expect(heard()).toEqual(['linda', 50, true]);
  });

  it('can be called off before the new voice has taken over', async () => {
    await changeTo('john');
    await speak(3);
    await changeTo('linda');
    app.seekTo(0);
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

  it('says when it cannot be played', () => {
    app.startPreview(sample);
    players[1].fail();
    expect(app.toast().message).toBe("This voice isn't available right now");
    expect(player.playing).toBe(true);
  });
});
