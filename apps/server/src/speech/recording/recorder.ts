import type { SpeechPool } from '../pool/speechPool';
import { joinClips } from '../sound/clip';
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
      const phrases = planPhrases(sentence, voice.language, longestSec).map((phrase) =>
        voices.speak(voice, phrase, ticket),
      );
      return joinClips(await unlessAborted(Promise.all(phrases), ticket.signal));
    },
  };
}
