import { reloadIntervalSec, REPORT_LAPSE_SEC } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { loadLengths, type Lengths } from '../../audio/spokenSentences';
import type { Sentence } from '../../narration/narratedSentences';
import type { AccountChange } from '../../platform/accountChange';
import { sentenceClaims, type AudioRow } from '../../platform/schema';
import { shortestSentenceSec } from '../../speech/recording/phrases';
import type { Recorder } from '../../speech/speechService';
import type { Outlook } from './runPlans';

/** Until a voice has shown its own rate, it is taken to need this much for this many seconds of our low guess. */
const USUAL = { spokenSec: 23, guessedSec: 20 };

/** Fills in the lengths of unspoken sentences, at the rate of the spoken ones. */
function forecast(lengths: Lengths, guesses: number[]): number[] {
  let { spokenSec, guessedSec } = USUAL;
  guesses.forEach((guess, index) => {
    spokenSec += lengths[index] ?? 0;
    guessedSec += lengths[index] ? guess : 0;
  });
  return guesses.map((guess, index) => lengths[index] ?? (guess * spokenSec) / guessedSec);
}

export function isBeingHeard({ reportedAt }: AudioRow): boolean {
  return Date.now() - Number(reportedAt) < REPORT_LAPSE_SEC * 1000;
}

/** What a run of an audio needs, fetched before the account is locked. */
export interface Materials {
  sentences: Sentence[];
  recorder: Recorder;
}

export async function loadOutlook(
  { tx, user }: AccountChange,
  audio: AudioRow,
  materials: Materials,
): Promise<Outlook> {
  const { cores, corePace } = materials.recorder;
  const lengths = await loadLengths(tx, audio);
  const claims = await tx.select().from(sentenceClaims).where(eq(sentenceClaims.audioId, audio.id));
  const claimDues = new Map(claims.map(({ sentence, dueSec }) => [sentence, dueSec]));
  return {
    sentences: forecast(lengths, materials.sentences.map(shortestSentenceSec)).map((seconds, index) => ({
      index,
      seconds,
      spoken: lengths[index] !== null,
      claimDueSec: claimDues.get(index),
    })),
    from: audio.fromSentence,
    reportedSec: (isBeingHeard(audio) ? Number(audio.reportedAt) : Date.now()) / 1000,
    speed: audio.reportedSpeed ?? user.defaultSpeed,
    // A playlist's target duration may never change once a player has seen it.
    reloadSec: audio.reloadSec || reloadIntervalSec(cores * corePace),
    cores,
    corePace,
    nowSec: Date.now() / 1000,
  };
}
