/** As pinyin spells it: y and w count as initials, ü is v, and the neutral tone is 5. */
export interface Syllable {
  initial: string;
  final: string;
  tone: number;
}

export interface ChineseWord {
  text: string;
  /** Absent for punctuation and for words in other scripts. */
  syllables?: Syllable[];
}

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

let loadingSimplifier: ReturnType<typeof loadSimplifier> | undefined;

/** The dictionary of readings knows words only in simplified characters. */
async function loadSimplifier(): Promise<(text: string) => string> {
  const { Converter } = await import('opencc-js/t2cn');
  return Converter({ from: 't', to: 'cn' });
}

function parseSyllable(reading: string): Syllable[] {
  const [, initial = '', final, tone] = /^([zcs]h|[^aeiouv])?([a-z]+)(\d)$/.exec(reading) ?? [];
  return final ? [{ initial, final, tone: Number(tone) || 5 }] : [];
}

/** Divides Mandarin into words, choosing each character's reading from its neighbours. */
export async function readChinese(text: string): Promise<ChineseWord[]> {
  const { pinyin } = await import('pinyin-pro');
  const simplify = await (loadingSimplifier ??= loadSimplifier());
  const simplified = simplify(text);
  const readings = pinyin(simplified, { type: 'array', toneType: 'num', v: true });
  return Array.from(wordSegmenter.segment(simplified), ({ segment }) => {
    const syllables = readings.splice(0, Array.from(segment).length).flatMap(parseSyllable);
    return syllables.length > 0 ? { text: segment, syllables } : { text: segment };
  });
}
