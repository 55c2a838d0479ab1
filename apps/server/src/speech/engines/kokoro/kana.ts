import { respelling } from '../../phonemes/respelling';

const rows = {
  アイウエオ: 'a i ɯ e o',
  カキクケコ: 'ka kʲi kɯ ke ko',
  ガギグゲゴ: 'ɡa ɡʲi ɡɯ ɡe ɡo',
  サシスセソ: 'sa ɕi sɨ se so',
  ザジズゼゾ: 'ʣa ʥi zɨ ʣe ʣo',
  タチツテト: 'ta ʨi ʦɨ te to',
  ダヂヅデド: 'da ʥi zɨ de do',
  ナニヌネノ: 'na ɲi nɯ ne no',
  ハヒフヘホ: 'ha çi ɸɯ he ho',
  バビブベボ: 'ba bʲi bɯ be bo',
  パピプペポ: 'pa pʲi pɯ pe po',
  マミムメモ: 'ma mʲi mɯ me mo',
  ラリルレロ: 'ɾa ɾʲi ɾɯ ɾe ɾo',
  ヤユヨワヰヱ: 'ja jɯ jo βa i e',
  ヴヵヶンッー: 'vɯ ka ke ɴ ʔ ː',
  // A small kana replaces the vowel before it, which "<" marks.
  ァィゥェォャュョ: '<a <i <ɯ <e <o <a <ɨ <o',
};

const spell = respelling(
  Object.fromEntries(
    Object.entries(rows).flatMap(([kana, sounds]) =>
      sounds.split(' ').map((sound, index) => [kana.charAt(index), sound]),
    ),
  ),
);

/** Katakana in the symbols that Kokoro learnt Japanese from. */
export function kanaSounds(katakana: string): string {
  return spell(katakana.replace(/ウ(?=[ィェォ])/g, 'β').replace(/イ(?=ェ)/g, 'j'))
    .replace(/([aiɯeo])<\1/g, '$1ː')
    .replace(/(?<=[tdɸv])[eɯ]<(?=[iɨ])/g, 'ʲ')
    .replace(/[aiɯɨeo]?</g, '')
    .replace(/ɴ(?=[mpb])/g, 'm')
    .replace(/ɴ(?=[kɡ])/g, 'ŋ')
    .replace(/ɴ(?=[ɲʨʥ])/g, 'ɲ')
    .replace(/ɴ(?=[ntdɾz])/g, 'n');
}
