import { headStartSec, type Audio, type TimedAudio, type TimedSentence } from '@earmark/contract';
import type { Place, Playback } from '../stores';
import { countLeading } from '../utils/countLeading';

// A player lands a hair before the second it was sent to.
const SEEK_SLACK_SEC = 0.02;

/** The index of the last sentence that has begun, or 0 before any has. */
function sentenceAt(sentences: TimedSentence[], positionSec: number): number {
  return Math.max(0, countLeading(sentences, ({ startSec }) => startSec <= positionSec + SEEK_SLACK_SEC) - 1);
}

export function spokenSentenceOf({
  audio,
  positionSec,
}: Pick<Playback, 'audio' | 'positionSec'>): TimedSentence | undefined {
  return audio?.sentences[sentenceAt(audio.sentences, positionSec)];
}

export function placeIn({ voiceId, take, sentences }: TimedAudio, positionSec: number): Place {
  return { voiceId, take, positionSec, sentence: sentenceAt(sentences, positionSec) };
}

/** The second of an audio that matches a place; undefined until that sentence has been spoken. */
export function secondOf(place: Place | undefined, audio: TimedAudio): number | undefined {
  if (!place) return 0;
  if (place.voiceId === audio.voiceId && place.take === audio.take) return place.positionSec;
  const noMoreToCome = audio.complete && audio.sentences.length > 0;
  return audio.sentences[place.sentence]?.startSec ?? (noMoreToCome ? 0 : undefined);
}

export function preparedSec({ complete, streamUrl, durationSec }: Audio): number {
  return complete || streamUrl ? durationSec : 0;
}

export function lengthSec({ expectedSec, durationSec }: Audio): number {
  return Math.max(expectedSec, durationSec);
}

/** How much more must be prepared before a listener can go on to the end without catching up. */
export function missingLeadSec(audio: Audio, positionSec: number, speed: number): number {
  if (audio.complete) return 0;
  const remainingSec = lengthSec(audio) - positionSec;
  const neededSec = audio.pace ? headStartSec({ pace: audio.pace, speed, remainingSec }) : 0;
  return Math.max(0, Math.floor(positionSec + Math.max(1, neededSec)) - preparedSec(audio));
}
