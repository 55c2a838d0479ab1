import type { TextBlock } from '@earmark/contract';
import { readSentences } from '../../src/narration/narratedSentences';
import { writeSsml } from '../../src/narration/writeSsml';
import type { VoiceRecipe } from '../../src/speech/engines/engine';
import { joinClips, type Clip } from '../../src/speech/sound/clip';
import type { SpeechService } from '../../src/speech/speechService';
import { recordSentences } from './recordText';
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

export const narrate = (blocks: TextBlock[], language = 'en') =>
  readSentences(writeSsml({ title: '', blocks, language }));

/** Lays clips end to end, as the finished file does, and decodes them. */
export async function playClips(clips: Clip[]) {
  let clipSec = 0;
  const sentences = clips.map(({ lengthSec, speechFromSec, speechToSec }) => {
    const times = { startSec: clipSec + speechFromSec, endSec: clipSec + speechToSec };
    clipSec += lengthSec;
    return times;
  });
  const mp3 = Buffer.from(joinClips(clips).mp3);
  return { mp3, sentences, sound: await decodeMp3(mp3) };
}

export async function hear(
  speech: SpeechService,
  voiceId: string,
  blocks: TextBlock[],
  { withinSec = Infinity, language = 'en' } = {},
) {
  return playClips(await recordSentences(speech, voiceId, narrate(blocks, language), withinSec));
}
