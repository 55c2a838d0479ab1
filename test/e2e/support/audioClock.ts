import { expect, type Page } from '@playwright/test';

// A voice's sample plays in an element with no title.
const ARTICLE_AUDIO = 'audio[title]';

/** What the article's audio element is doing; null while there is none. */
export function readClock(page: Page) {
  return page.evaluate((selector) => {
    const audio = document.querySelector<HTMLAudioElement>(selector);
    return audio && { title: audio.title, seconds: audio.currentTime, paused: audio.paused, source: audio.currentSrc };
  }, ARTICLE_AUDIO);
}

/** Seconds of audio that pass in one real second. */
function measureSpeed(page: Page, windowMs = 2000) {
  return page.locator(ARTICLE_AUDIO).evaluate(async (audio: HTMLAudioElement, ms) => {
    const start = { audioSec: audio.currentTime, ms: performance.now() };
    await new Promise((resolve) => setTimeout(resolve, ms));
    return ((audio.currentTime - start.audioSec) * 1000) / (performance.now() - start.ms);
  }, windowMs);
}

/** Waits until the audio clock runs, for the article with this title if one is given. */
export async function expectSound(page: Page, title?: string) {
  await expect.poll(() => readClock(page)).toMatchObject({ paused: false, ...(title && { title }) });
  await expect.poll(() => measureSpeed(page, 200)).toBeGreaterThan(0);
}

/** Waits until the clock runs nearer to this speed than to the step above or below it. */
export async function expectSpeed(page: Page, speed: number) {
  await expect.poll(() => measureSpeed(page)).toBeCloseTo(speed, 2);
}

/** The median pitch, in hertz, of the sound that leaves the audio element. */
export function measurePitch(page: Page) {
  return page.locator(ARTICLE_AUDIO).evaluate(async (audio: HTMLAudioElement & { captureStream(): MediaStream }) => {
    const context = new AudioContext({ sampleRate: 16_000 });
    const analyser = new AnalyserNode(context, { fftSize: 1024 });
    context.createMediaStreamSource(audio.captureStream()).connect(analyser);
    const frame = new Float32Array(analyser.fftSize);
    const pitches: number[] = [];
    while (pitches.length < 80) {
      await new Promise((resolve) => setTimeout(resolve, 20));
      analyser.getFloatTimeDomainData(frame);
      const likeness = Array.from({ length: 320 }, (_, lag) =>
        frame.reduce((sum, sample, at) => sum + sample * (frame[at + lag] ?? 0), 0),
      );
      const best = Math.max(...likeness.slice(likeness.findIndex((value) => value < 0)));
      const voiced = likeness[0] > 0.5 && best > likeness[0] / 2;
      if (voiced) pitches.push(context.sampleRate / likeness.indexOf(best));
    }
    await context.close();
    return pitches.sort((first, second) => first - second)[pitches.length / 2];
  });
}
