import { api } from '../api';
import { refreshSubscription } from '../billing/subscription';
import { syncPlaylist } from '../playlist/playlistSync';
import { usePlaybackStore } from '../stores';

/** The list that came with the text, or with a download, may have grown since. */
export async function refreshSpokenVoices(articleId: string): Promise<void> {
  const { spokenVoiceIds } = await api.getArticle(articleId);
  if (usePlaybackStore.getState().articleId === articleId) usePlaybackStore.setState({ spokenVoiceIds });
}

/** The open article follows the playlist, so the new voice takes over by itself once it reaches the listener. */
export async function changeVoice(articleId: string, voiceId: string): Promise<void> {
  await api.requestAudio(articleId, voiceId);
  void refreshSubscription();
  await syncPlaylist();
}
