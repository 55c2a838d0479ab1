import type { Article } from '@earmark/contract';
import type { LocalDownload } from '../stores';

/** Names the download's voice for as long as the article has another. */
export function downloadLabel({ audio }: Article, { audioId, voiceName }: LocalDownload): string {
  if (!audio || audio.id === audioId) return 'Downloaded';
  return voiceName ? `Downloaded in ${voiceName}'s voice` : 'Downloaded in another voice';
}
