import type { VoiceDetails } from '@earmark/contract';
import { readSsml } from '../../src/narration/readSsml';
import { writeSsml } from '../../src/narration/writeSsml';
import type { SpeechService } from '../../src/speech/speechService';

/** A paragraph as a listener would get it: narrated, spoken and encoded as MP3. */
export async function recordText(speech: SpeechService, { id, language }: VoiceDetails, text: string): Promise<Buffer> {
  const utterances = readSsml(writeSsml({ title: '', blocks: [{ kind: 'paragraph', text, bold: [] }], language }));
  const order = { voiceId: id, utterances, accountId: id, openingSec: () => 0, signal: new AbortController().signal };
  const parts: Uint8Array[] = [];
  for await (const { mp3 } of speech.record(order)) parts.push(mp3);
  return Buffer.concat(parts);
}
