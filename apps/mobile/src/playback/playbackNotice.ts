import { formatSpeed, type Article } from '@earmark/contract';
import { NEEDS_CONNECTION } from '../api';
import type { Playback } from '../stores';
import { missingLeadSec, preparedSec } from './timeline';

const SHORTEST_ANNOUNCED_SEC = 3;

export interface PlaybackNotice {
  message: string;
  remedy?: 'retry' | 'playNow';
}

interface Circumstances {
  article: Article;
  /** Offline, with no download of the article. */
  cutOff: boolean;
  speed: number;
}

function roughly(seconds: number): string {
  return seconds < 55 ? `${Math.ceil(seconds / 5) * 5} s` : `${Math.round(seconds / 60)} min`;
}

function describeWait({ audio, positionSec }: Playback, speed: number): PlaybackNotice {
  const waitSec = audio?.pace ? missingLeadSec(audio, positionSec, speed) / audio.pace : 0;
  if (!audio || waitSec < SHORTEST_ANNOUNCED_SEC) return { message: 'Preparing the audio…' };
  const message = `${positionSec > 0 ? 'Continues' : 'Starts'} in about ${roughly(waitSec)}, so that it plays without stopping`;
  return preparedSec(audio) > positionSec + 1 ? { message, remedy: 'playNow' } : { message };
}

/** Why the listener is not hearing what they asked for, if so. */
export function findNotice(playback: Playback, { article, cutOff, speed }: Circumstances): PlaybackNotice | undefined {
  const { audio, problem, wantsSound, sounding, gathering, speedLimit } = playback;
  if (problem) return { message: problem, remedy: 'retry' };
  if (cutOff && wantsSound && !sounding) {
    return { message: audio ? 'No connection. Continues from here when it returns' : NEEDS_CONNECTION };
  }
  if (article.state === 'queued' || article.state === 'extracting') return { message: 'Reading the page…' };
  if (gathering || (!audio && article.state === 'synthesizing')) return describeWait(playback, speed);
  if (audio && article.audio?.complete === false && article.audio.id !== audio.id) {
    return { message: 'The new voice takes over when it reaches this sentence' };
  }
  if (speed > speedLimit) {
    return { message: `Playing at ${formatSpeed(speedLimit)} until the audio is complete, then ${formatSpeed(speed)}` };
  }
  return undefined;
}
