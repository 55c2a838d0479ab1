import { setImmediate as answersArrive } from 'node:timers/promises';
import { phone } from '../fakes/expoAudio';
import { openStudio } from '../fakes/studio';
import { launchSignedIn, pass, phone as device, server } from '../support/launch';

const STEP_MS = 250;

describe.each(['ios', 'android'])('on %s', (system) => {
  let app, studio, heardSec;

  const playback = () => app.usePlaybackStore.getState();
  const audible = () => (phone.front?.playing ? phone.lockScreen.title : undefined);

  beforeEach(async () => {
    studio = openStudio(server);
    heardSec = {};
    phone.reset(system, (uri) => (server.reach === 'answers' ? studio.mediaAt(uri) : undefined));
    device.os = system;
    app = await launchSignedIn();
    const modules = ['playback/listening', 'playback/sleep', 'playback/changeVoice', 'stores'];
    Object.assign(app, ...modules.map((path) => require(`../../src/${path}`)));
  });

  async function tapAndLock({ id }, options?) {
    await app.syncNow();
    app.playArticle(id, options);
    await app.moveTo('background');
  }

  /** No JavaScript timer fires meanwhile. */
  async function stayLocked(seconds) {
    for (let ms = 0; ms < seconds * 1000; ms += STEP_MS) {
      const [title, from] = [audible(), phone.front.currentTime];
      jest.setSystemTime(Date.now() + STEP_MS);
      phone.step(STEP_MS);
      if (title) heardSec[title] = (heardSec[title] ?? 0) + phone.front.currentTime - from;
      if (phone.asleep && playback().wantsSound) throw new Error('The phone fell asleep on a waiting listener');
      await answersArrive();
    }
  }

  async function press(button, positionSec?) {
    phone.press(button, positionSec);
    await stayLocked(3);
  }

  const untilNearEnd = (leftSec) => stayLocked(600 - phone.lockScreen.elapsedSec - leftSec);

  it('a locked hour plays four articles whole and once, whatever happens on the way', async () => {
    studio.add('Never reached');
    const fourth = server.add('Fourth', { state: 'extracting', audio: null });
    studio.add('Third');
    studio.add('Second');
    await tapAndLock(studio.add('First'));
    app.planSleep(45);
    await stayLocked(100);

    // A tunnel, in which requests hang and the system notices nothing.
    server.reach = 'silent';
    await stayLocked(240);
    expect(audible()).toBeUndefined();
    server.reach = 'answers';
    await stayLocked(20);
    expect(audible()).toBe('First');

    phone.ring();
    await stayLocked(300);
    expect(playback().wantsSound).toBe(false);
    phone.hangUp();
    await stayLocked(3);

    await press('next');
    expect(audible()).toBe('Second');
    await press('previous');
    expect(phone.lockScreen.elapsedSec).toBeCloseTo(heardSec.First, -1);

    // Another tunnel, across the end of the article.
    await untilNearEnd(10);
    server.reach = 'down';
    await stayLocked(90);
    server.reach = 'answers';
    await stayLocked(60);
    expect(audible()).toBe('Second');

    await press('stop');
    await stayLocked(120);
    expect([audible(), phone.asleep]).toEqual([undefined, true]);
    await press('play');
    await untilNearEnd(-5);
    expect(audible()).toBe('Third');

    await untilNearEnd(-60);
    expect([audible(), phone.lockScreen.title]).toEqual([undefined, 'Fourth']);
    studio.speak(fourth, 10);
    await stayLocked(30);
    studio.speak(fourth);
    await stayLocked(1000);

    for (const title of ['First', 'Second', 'Third', 'Fourth']) expect(heardSec[title]).toBeCloseTo(600, -1);
    expect(heardSec['Never reached']).toBeCloseTo(300, -1.4);
    expect([playback().sleep, audible(), phone.asleep]).toEqual([null, undefined, true]);
    expect(phone.front.activations).toMatchObject([{ showNextTrack: true, showPreviousTrack: true }]);
    expect(phone.front.reports).toBeLessThan(2 * 45 * 60);
  });

  it('locking the phone before the page has been read still leads to sound', async () => {
    const article = server.add('Tides', { state: 'queued', audio: null });
    await tapAndLock(article);
    await stayLocked(20);
    studio.speak(article, 3);
    await stayLocked(3);
    expect(audible()).toBe('Tides');
    expect(phone.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  });

  it("the app's own Play works after a headset's Stop", async () => {
    await tapAndLock(studio.add('Tides'));
    await stayLocked(43);
    await press('stop');
    app.play();
    await stayLocked(3);
    expect([audible(), phone.lockScreen.elapsedSec]).toEqual(['Tides', heardSec.Tides]);
  });

  it("the lock screen shows and moves the article's clock, not that of a stream which began halfway", async () => {
    const article = studio.add('Tides', { spoken: 40 });
    await tapAndLock(article, { sentence: 30 });
    await stayLocked(10);
    expect(phone.lockScreen).toMatchObject({ elapsedSec: 300 + heardSec.Tides, lengthSec: 600 });
    await press('seek', 123);
    expect([audible(), Math.floor(phone.lockScreen.elapsedSec)]).toEqual(['Tides', 125]);
  });

  it('a call during a wait keeps the article quiet until it ends, and the speed holds', async () => {
    const article = studio.add('Tides', { spoken: 0 });
    app.changePreferences({ defaultSpeed: 1.37 });
    await tapAndLock(article);
    for (const during of [() => studio.speak(article), () => {}]) {
      await stayLocked(2);
      phone.ring();
      during();
      await stayLocked(20);
      expect(audible()).toBeUndefined();
      phone.hangUp();
      await stayLocked(3);
      expect([audible(), phone.front.rate]).toEqual(['Tides', 1.37]);
    }
  });

  it('a long outage lets the phone sleep, and a headset starts it again', async () => {
    await tapAndLock(studio.add('Tides'));
    await stayLocked(10);
    server.reach = 'down';
    await stayLocked(700);
    server.reach = 'answers';
    expect([playback().wantsSound, phone.asleep]).toEqual([false, true]);
    await press('play');
    expect(audible()).toBe('Tides');
    expect(phone.lockScreen.elapsedSec).toBeCloseTo(heardSec.Tides, 0);
  });

  it('asks for as much of a stream as its player needs to start', async () => {
    await tapAndLock(studio.add('Tides', { spoken: 5 }));
    await stayLocked(1);
    expect(server.calls('PUT /audio/:id/listener')[0].body.leadReloads).toBe({ ios: 3, android: undefined }[system]);
  });

  it('3.00x holds for a stream, or comes with its file', async () => {
    const article = studio.add('Tides', { spoken: 20 });
    app.changePreferences({ defaultSpeed: 3 });
    await tapAndLock(article);
    await stayLocked(3);
    expect(phone.front.rate).toBe(system === 'ios' ? 2 : 3);
    studio.speak(article);
    await stayLocked(30);
    expect([phone.front.rate, phone.front.uri.includes('/file'), audible()]).toEqual([3, system === 'ios', 'Tides']);
    // The system could resume any player that still held the stream.
    expect(phone.players.filter(({ uri }) => uri?.startsWith('http'))).toEqual([phone.front]);
  });

  it('a stream is left only for a file that has buffered, even one that failed at first', async () => {
    const article = studio.add('Tides', { spoken: 20 });
    app.changePreferences({ defaultSpeed: 3 });
    await tapAndLock(article);
    await stayLocked(3);
    const { mediaAt } = phone;
    phone.mediaAt = (uri) => (uri.includes('/file') ? undefined : mediaAt(uri));
    studio.speak(article);
    const before = heardSec.Tides;
    await stayLocked(60);
    expect(heardSec.Tides - before).toBe(60 * (system === 'ios' ? 2 : 3));

    phone.mediaAt = mediaAt;
    await stayLocked(15);
    expect([phone.front.rate, audible()]).toEqual([3, 'Tides']);
    expect(phone.lockScreen.elapsedSec).toBeCloseTo(heardSec.Tides);
    await press('pause');
    expect(playback().wantsSound).toBe(false);
    app.closeArticle();
    expect(phone.players).toEqual([]);
  });

  it('a buffered stream plays on when the speed is raised without a connection', async () => {
    const article = studio.add('Tides', { spoken: 20 });
    await tapAndLock(article);
    studio.speak(article);
    await stayLocked(15);
    const { uri } = phone.front;
    server.reach = 'down';
    app.changePreferences({ defaultSpeed: 3 });
    await stayLocked(15);
    expect([phone.front.uri, playback().sounding]).toEqual([uri, true]);

    server.reach = 'answers';
    await stayLocked(15);
    expect(phone.front.rate).toBe(3);
  });

  it('the text on screen follows the voice more finely than the player reports', async () => {
    await tapAndLock(studio.add('Tides'));
    await app.moveTo('active');
    await stayLocked(2);
    phone.step(100);
    await pass(100);
    expect(playback().positionSec).toBeCloseTo(phone.front.currentTime);
  });

  it('closing the player gives up the lock screen and the audio focus', async () => {
    await tapAndLock(studio.add('Tides'));
    await stayLocked(2);
    app.closeArticle();
    expect(phone.players).toEqual([]);
  });
});
