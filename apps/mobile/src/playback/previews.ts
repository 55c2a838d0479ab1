import { errorMessages, type Voice } from '@earmark/contract';
import { NEEDS_CONNECTION } from '../api';
import { createSoundPlayer } from '../sound/createSoundPlayer';
import { isOffline, showToast, usePlaybackStore, usePreferencesStore, usePreviewStore } from '../stores';
import { pause, play } from './listening';

const LONGEST_SILENCE_MS = 15_000;

let interruptedArticleId: string | null = null;
let deadline: ReturnType<typeof setTimeout> | undefined;

const player = createSoundPlayer({
  onStatus({ state }) {
    if (state !== 'playing' || !usePreviewStore.getState().voiceId) return;
    usePreviewStore.setState({ started: true });
    expectSound();
  },
  onEnded: stopPreview,
  onFailed() {
    stopPreview();
    showToast(isOffline() ? NEEDS_CONNECTION : errorMessages.VOICE_UNAVAILABLE);
  },
});

function expectSound(): void {
  clearTimeout(deadline);
  deadline = setTimeout(() => {
    stopPreview();
    showToast('This sample is taking too long. Try again in a moment');
  }, LONGEST_SILENCE_MS);
}

/** Plays a voice's sample at the listener's speed. An article that is playing pauses for it. */
export function startPreview({ id, previewUrl }: Voice): void {
  const { articleId, wantsSound } = usePlaybackStore.getState();
  if (wantsSound) {
    interruptedArticleId = articleId;
    pause();
  }
  usePreviewStore.setState({ voiceId: id, started: false });
  expectSound();
  player.setSpeed(usePreferencesStore.getState().defaultSpeed);
  player.load({ uri: previewUrl, growing: false, startSec: 0 });
  player.play();
}

export function stopPreview(): void {
  if (!usePreviewStore.getState().voiceId) return;
  clearTimeout(deadline);
  player.unload();
  usePreviewStore.setState({ voiceId: null, started: false });
  if (interruptedArticleId && interruptedArticleId === usePlaybackStore.getState().articleId) play();
  interruptedArticleId = null;
}

export function endPreviewsOnPlay(): () => void {
  return usePlaybackStore.subscribe((now, before) => now.wantsSound && !before.wantsSound && stopPreview());
}
