import type { TextBlock, TimedSentence } from '@earmark/contract';
import { readSsml } from '../../src/narration/readSsml';
import { writeSsml } from '../../src/narration/writeSsml';
import type { VoiceRecipe } from '../../src/speech/engines/engine';
import type { RecordedStretch, RecordingOrder } from '../../src/speech/speechService';
import { decodeMp3 } from './sound';

export const basicRecipe: VoiceRecipe = {
  engine: 'espeak',
  model: 'espeak',
  speaker: 'm3',
  dialect: 'en',
  quality: 'standard',
  rate: 1,
};

export const paragraph = (text: string, bold: TextBlock['bold'] = []): TextBlock => ({ kind: 'paragraph', text, bold });

export function orderOf(voiceId: string, blocks: TextBlock[], changes: Partial<RecordingOrder> = {}): RecordingOrder {
  const utterances = readSsml(writeSsml({ title: '', blocks, language: 'en' }));
  return {
    voiceId,
    utterances,
    accountId: 'ann',
    openingSec: () => 4,
    signal: new AbortController().signal,
    ...changes,
  };
}

/** Takes a recording to its end and decodes it. */
export async function hear(recording: AsyncIterable<Omit<RecordedStretch, 'pace'>>) {
  const parts: Uint8Array[] = [];
  const sentences: TimedSentence[] = [];
  for await (const stretch of recording) {
    parts.push(stretch.mp3);
    sentences.push(...stretch.sentences);
  }
  const mp3 = Buffer.concat(parts);
  return { mp3, sentences, sound: await decodeMp3(mp3) };
}
