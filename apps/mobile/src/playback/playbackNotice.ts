import { formatSpeed, type Article } from '@earmark/contract';
import { NEEDS_CONNECTION } from '../api';
import { awaitsSound, type Playback } from '../stores';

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

function describeWait(waitSec: number, { positionSec, preparedSec }: Playback): PlaybackNotice {
  if (waitSec < SHORTEST_ANNOUNCED_SEC) return { message: 'Preparing the audio…' };
  const message = `${positionSec > 0 ? 'Continues' : 'Starts'} in about ${roughly(waitSec)}, so that it plays without stopping`;
  return (preparedSec ?? 0) > positionSec + 1 ? { message, remedy: 'playNow' } : { message };
}

/** Why the listener is not hearing what they asked for, if so. */
export function findNotice(playback: Playback, { article, cutOff, speed }: Circumstances): PlaybackNotice | undefined {
  const { voiceId, problem, wantsSound, lengthSec, waitSec, speedLimit } = playback;
  if (problem) return { message: problem, remedy: 'retry' };
  if (cutOff && awaitsSound(playback)) {
    return { message: `${NEEDS_CONNECTION}. ${lengthSec > 0 ? 'Continues' : 'Starts'} when it returns` };
  }
  if (article.state === 'queued' || article.state === 'extracting') return { message: 'Reading the page…' };
  if (!wantsSound) return undefined;
  if (waitSec !== null || (lengthSec === 0 && !article.audio?.complete)) return describeWait(waitSec ?? 0, playback);
  if (lengthSec > 0 && article.audio?.complete === false && article.audio.voiceId !== voiceId) {
    return { message: `The new voice takes over ${cutOff ? 'when the connection returns' : 'at the next sentence'}` };
  }
  if (speed > speedLimit) {
    return { message: `Playing at ${formatSpeed(speedLimit)} until the audio is complete, then ${formatSpeed(speed)}` };
  }
  return undefined;
}
