import type { TimedAudio } from '@earmark/contract';
import { api } from '../api';
import { usePlaybackStore } from '../stores';
import { keepTrying } from './keepTrying';
import { preparedSec } from './timeline';

// The further the audio is ahead of the listener, the less often its growth is worth hearing about.
function nextNewsSec(audio: TimedAudio): number {
  const leadSec = Math.max(0, preparedSec(audio) - usePlaybackStore.getState().positionSec);
  return preparedSec(audio) + Math.floor(leadSec / 10);
}

/** Reports an audio as it grows, until it is complete. The server holds each answer back, so this needs no timer. */
export async function followAudio(
  audioId: string,
  signal: AbortSignal,
  report: (audio: TimedAudio) => void,
): Promise<void> {
  let known: TimedAudio | undefined;
  while (!known?.complete) {
    const query = known && { sentencesFrom: known.sentences.length, beyondSec: nextNewsSec(known) };
    const news = await keepTrying(() => api.getAudio(audioId, { ...query, signal }), signal);
    if (known && known.take !== news.take) {
      known = undefined;
    } else {
      known = { ...news, sentences: [...(known?.sentences ?? []), ...news.sentences] };
      report(known);
    }
  }
}
