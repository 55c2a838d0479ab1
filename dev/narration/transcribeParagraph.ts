import type { Language } from '@earmark/contract';
import { readSsml } from '../../apps/server/src/narration/readSsml';
import { writeSsml } from '../../apps/server/src/narration/writeSsml';
import { kokoroSounds } from '../../apps/server/src/speech/engines/kokoro/kokoroSounds';
import { annotate } from '../../apps/server/src/speech/phonemes/annotations';
import { toIpa } from '../../apps/server/src/speech/phonemes/ipa';

const espeakDialects: Partial<Record<Language, string>> = { no: 'nb', pt: 'pt-br' };

/** A paragraph as narration words it, and the IPA that a voice is given for those words. */
export async function transcribeParagraph(
  text: string,
  language: Language,
  dialect = espeakDialects[language] ?? language,
): Promise<{ words: string; sounds: string }> {
  const utterances = readSsml(writeSsml({ title: '', blocks: [{ kind: 'paragraph', text, bold: [] }], language }));
  // Only Kokoro is given Chinese and Japanese as IPA. The other voices take pinyin or kana.
  const transcribe = language === 'zh' || language === 'ja' ? kokoroSounds : toIpa;
  const sounds = await Promise.all(utterances.map(({ runs }) => transcribe(runs.map(annotate).join(''), dialect)));
  return {
    words: utterances.map(({ runs }) => runs.map((run) => run.text).join('')).join(' '),
    sounds: sounds.join(' '),
  };
}
