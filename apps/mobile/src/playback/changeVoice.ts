import { api } from '../api';
import { syncPlaylist } from '../services/playlistSync';
import { refreshSubscription } from '../stores/subscription';

/** The open article follows the playlist, so the new voice takes over by itself once it reaches the listener. */
export async function changeVoice(articleId: string, voiceId: string): Promise<void> {
  await api.requestAudio(articleId, voiceId);
  void refreshSubscription();
  await syncPlaylist();
}
