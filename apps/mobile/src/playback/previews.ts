import { errorMessages, type Voice } from '@earmark/contract';
import { NEEDS_CONNECTION } from '../api';
import { isOffline, showToast, usePlaybackStore, usePreviewStore } from '../stores';
import { createSoundPlayer } from './createSoundPlayer';
import { pause, play } from './listening';

let interruptedArticleId: string | null = null;

const player = createSoundPlayer({
  onStatus: ({ state }) => state === 'playing' && usePreviewStore.setState({ started: true }),
  onEnded: stopPreview,
  onFailed() {
    stopPreview();
    showToast(isOffline() ? NEEDS_CONNECTION : errorMessages.VOICE_UNAVAILABLE);
  },
});

/** Plays a voice's sample. An article that is playing pauses for it. */
export function startPreview({ id, previewUrl }: Voice): void {
  const { articleId, wantsSound } = usePlaybackStore.getState();
  if (wantsSound) {
    interruptedArticleId = articleId;
    pause();
  }
  usePreviewStore.setState({ voiceId: id, started: false });
  player.load({ uri: previewUrl, growing: false, startSec: 0 });
  player.play();
}

export function stopPreview(): void {
  if (!usePreviewStore.getState().voiceId) return;
  player.unload();
  usePreviewStore.setState({ voiceId: null, started: false });
  if (interruptedArticleId && interruptedArticleId === usePlaybackStore.getState().articleId) play();
  interruptedArticleId = null;
}

export function endPreviewsOnPlay(): () => void {
  return usePlaybackStore.subscribe((now, before) => now.wantsSound && !before.wantsSound && stopPreview());
}
