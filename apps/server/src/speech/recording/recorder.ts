import type { SpeechPool } from '../pool/speechPool';
import { shortestSpokenSec } from '../pool/spokenLength';
import { joinClips, type Clip } from '../sound/clip';
import type { Recorder } from '../speechService';
import type { CheckedVoice, CheckedVoices } from './checkedVoices';
import { planPhrases, shortestSentenceSec } from './phrases';
import { unlessAborted } from './unlessAborted';

/** No wait this short is worth a cut, which breaks the melody of a sentence. */
const UNNOTICED_SEC = 0.3;

export function createRecorder(pool: SpeechPool, voices: CheckedVoices, voice: CheckedVoice): Recorder {
  const corePace = pool.corePaceOf(voice.recipe.model);
  return {
    cores: pool.size,
    corePace,
    async record(sentence, ticket, withinSec = Infinity) {
      const longestSec = Math.max(
        Math.max(withinSec, UNNOTICED_SEC) * corePace,
        shortestSentenceSec(sentence) / pool.size,
      );
      // A sentence is heard only when it is whole, which is soonest if its longest phrase is begun first.
      const longestFirst = [...planPhrases(sentence, voice.language, longestSec).entries()].sort(
        ([, first], [, second]) => shortestSpokenSec(second.runs) - shortestSpokenSec(first.runs),
      );
      const clips: Promise<Clip>[] = [];
      for (const [place, phrase] of longestFirst) clips[place] = voices.speak(voice, phrase, ticket);
      return joinClips(await unlessAborted(Promise.all(clips), ticket.signal));
    },
  };
}
