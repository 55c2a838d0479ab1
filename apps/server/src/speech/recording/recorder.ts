import type { SpeechPool } from '../pool/speechPool';
import { joinClips } from '../sound/clip';
import type { Recorder } from '../speechService';
import type { CheckedVoice, CheckedVoices } from './checkedVoices';
import { planPhrases } from './phrases';
import { unlessAborted } from './unlessAborted';

export function createRecorder(pool: SpeechPool, voices: CheckedVoices, voice: CheckedVoice): Recorder {
  return {
    cores: pool.size,
    corePace: pool.corePaceOf(voice.recipe.model),
    async record(sentence, ticket, manner = { hurried: false }) {
      const phrases = planPhrases(sentence, manner).map((phrase) => voices.speak(voice, phrase, ticket));
      return joinClips(await unlessAborted(Promise.all(phrases), ticket.signal));
    },
  };
}
