import { obstructedBy, toLanguage, type Language } from '@earmark/contract';
import { getLIDModel } from 'fasttext.wasm.js';

const SAMPLES = 6;
const SAMPLE_LENGTH = 400;
// Below this the model is naming the nearest relative of a language it does not know.
const MIN_CONFIDENCE = 0.5;
// Close kin split the model's vote, which is no sign of an unknown language.
const families = [
  ['no', 'nn', 'da', 'sv'],
  ['id', 'ms'],
  ['cs', 'sk'],
  ['zh', 'wuu', 'yue', 'ja'],
  ['ar', 'arz'],
  ['sr', 'hr', 'bs', 'sh'],
];

/** The model names languages as Wikipedia does, which here differs from BCP-47. */
const wikipediaTags: Record<string, string | undefined> = { als: 'gsw', bh: 'bho' };

const model = await (await getLIDModel()).load();

/** The model takes Faroese for Icelandic or Norwegian, and Malay for Indonesian. Their spelling tells them apart. */
const lookalikes: Partial<Record<Language, { own: RegExp; other: RegExp; tag: string }>> = {
  is: { own: /þ/g, other: /ø/g, tag: 'fo' },
  no: { own: /å/g, other: /ð/g, tag: 'fo' },
  id: {
    own: /\b(karena|bahwa|saja|bisa|yaitu|uang|mau|berbeda|setelah|pemerintah|kantor|harus|berbagai|maupun|[a-z]+itas)\b/g,
    other:
      /\b(kerana|bahawa|sahaja|iaitu|wang|mahu|berbeza|selepas|hendaklah|pelbagai|mahupun|sebarang|tiada|daripada|[a-z]{3,}iti)\b/g,
    tag: 'ms',
  },
};

/** Stretches from all over the text, so that a long quotation or abstract in another language does not decide. */
function sampleOf(text: string): string {
  if (text.length <= SAMPLES * SAMPLE_LENGTH) return text;
  const stride = Math.floor(text.length / SAMPLES);
  return Array.from({ length: SAMPLES }, (_, nth) => text.slice(nth * stride, nth * stride + SAMPLE_LENGTH)).join(' ');
}

/** The language of a text. Throws a Refusal when Earmark has no voice for it, which names it if it is known. */
export function detectLanguage(text: string): Language {
  const sample = sampleOf(text).toLowerCase().replace(/\s+/g, ' ');
  const predictions = model.predict(sample, 3);
  const guesses = Array.from({ length: predictions.size() }, (_, rank) => {
    const [probability, label] = predictions.get(rank);
    return { probability, code: label.replace('__label__', '') };
  });
  predictions.delete();

  const best = guesses[0]?.code ?? '';
  const family = families.find((codes) => codes.includes(best)) ?? [best];
  const confidence = guesses.reduce((sum, { code, probability }) => sum + (family.includes(code) ? probability : 0), 0);
  const language = toLanguage(best);
  if (!language) throw obstructedBy('language', wikipediaTags[best] ?? best);
  if (confidence < MIN_CONFIDENCE) throw obstructedBy('language');

  const spelling = lookalikes[language];
  const count = (pattern: RegExp): number => sample.match(pattern)?.length ?? 0;
  if (spelling && count(spelling.other) > count(spelling.own)) throw obstructedBy('language', spelling.tag);
  return language;
}
