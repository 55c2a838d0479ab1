interface Part {
  written: string;
  spoken: string;
}

const nativeCounts: Record<string, string> = {
  一人: 'ヒトリ',
  二人: 'フタリ',
  二日: 'フツカ',
  三日: 'ミッカ',
  四日: 'ヨッカ',
  五日: 'イツカ',
  六日: 'ムイカ',
  七日: 'ナノカ',
  八日: 'ヨーカ',
  九日: 'ココノカ',
  十日: 'トーカ',
  二十日: 'ハツカ',
  二十歳: 'ハタチ',
};

const unitDigit = /^[〇一二三四五六七八九]/;

/** What happens where a numeral meets a power of ten or a counter, which "+" marks. */
const soundChanges: [RegExp, string][] = [
  [/ヨン\+ニチ/g, 'ヨッカ'],
  [/ヨン\+(?=ネン|ニン|エン|ジ$|ジカン)/g, 'ヨ'],
  [/ナナ\+(?=ジ$)/g, 'シチ'],
  [/キュー\+(?=ジ$|ジカン)/g, 'ク'],
  [/(?<=[イハ])チ\+(?=[カキクケコサシスセソタチツテトハヒフヘホ])/g, 'ッ+'],
  [/(?<=ジュ)ー\+(?=[カキクケコサシスセソタチツテトハヒフヘホパピプペポ])/g, 'ッ+'],
  [/(?<=ロ|[ヒビピ]ャ)ク\+(?=[カキクケコハヒフヘホ])/g, 'ッ+'],
  [/(?<=ッ)\+([ハヒフヘホ])|(?<=ン)\+(フ)(?=ン)/g, '$1$2\u309a'],
  [/(?<=[サセマナ]ン)\+([ハヒホ])|(?<=[サナ]ン)\+(セ)(?=ン(?![チト]))/g, '$1$2\u3099'],
  [/\+/g, ''],
];

/** Reads a number and its counter, which the dictionary knows only piece by piece: 三百 is sanbyaku, not sanhyaku. */
export function readCount(parts: Part[], precedingWord: string): string {
  const written = parts.map((part) => part.written).join('');
  if (written === '一日' && precedingWord.endsWith('月')) return 'ツイタチ';
  const spoken = parts.map((part) => (unitDigit.test(part.written) ? '' : '+') + part.spoken).join('');
  return (
    nativeCounts[written] ?? soundChanges.reduce((sounds, change) => sounds.replace(...change), spoken).normalize('NFC')
  );
}
