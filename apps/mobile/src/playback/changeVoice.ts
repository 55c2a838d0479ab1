import { api } from '../api';
import { refreshSubscription } from '../billing/subscription';
import { syncPlaylist } from '../playlist/playlistSync';
import { usePlaybackStore } from '../stores';
import { takeoverSentence } from './articleLoader';
import { findPosition } from './positions';

/** The open article follows the playlist, so the new voice takes over by itself. */
export async function changeVoice(
  articleId: string,
  voiceId: string,
  { makeDefault }: { makeDefault?: boolean } = {},
): Promise<void> {
  const { text } = usePlaybackStore.getState();
  const sentence =
    text?.id === articleId
      ? Math.min(takeoverSentence(), text.sentences.length - 1)
      : findPosition(articleId)?.sentence;
  await api.requestAudio(articleId, { voiceId, sentence, makeDefault });
  void refreshSubscription();
  await syncPlaylist();
}
