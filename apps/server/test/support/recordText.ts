import type { VoiceDetails } from '@earmark/contract';
import { readSentences, type Sentence } from '../../src/narration/narratedSentences';
import { writeSsml } from '../../src/narration/writeSsml';
import { dueNow } from '../../src/speech/pool/speechPool';
import { joinClips, type Clip } from '../../src/speech/sound/clip';
import type { SpeechService } from '../../src/speech/speechService';

export async function recordSentences(
  speech: SpeechService,
  voiceId: string,
  sentences: Sentence[],
  withinSec = Infinity,
): Promise<Clip[]> {
  const recorder = await speech.openRecorder(voiceId);
  return Promise.all(sentences.map((sentence) => recorder.record(sentence, dueNow(), withinSec)));
}

/** A paragraph as a listener would get it: narrated, spoken and encoded as MP3. */
export async function recordText(
  speech: SpeechService,
  { id, language }: VoiceDetails,
  text: string,
): Promise<Uint8Array> {
  const sentences = readSentences(writeSsml({ title: '', blocks: [{ kind: 'paragraph', text, bold: [] }], language }));
  return joinClips(await recordSentences(speech, id, sentences)).mp3;
}
