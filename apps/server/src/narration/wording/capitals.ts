import type { Language } from '@earmark/contract';
import { tagsOf } from '../lexicon';
import { ROMAN } from '../numbers/roman';
import { type Context, rule, type Rule } from './rewrite';

const WORD = String.raw`\p{Lu}+(?:['’]\p{Lu}+)?`;
const capitalisedWords = String.raw`(?=\p{Lu}[\p{Lu} '’])(?<![\p{L}\d&]|\p{L}\.)${WORD}(?:(?:[,:]? |-)${WORD})*(?![\p{L}\d&])`;

const roman = new RegExp(`^${ROMAN}$`);
const VOWEL = '[AEIOUYÆØАЕИОУЫЭЮЯІЄΑΕΗΙΟΥΩ]';
const vowel = new RegExp(VOWEL);
const hasVowel = (word: string): boolean => vowel.test(word.normalize('NFD'));

/** English initialisms that happen to spell a word. */
const lookalikes =
  /^(?:US|IT|WHO|A[DIM]|LED|SAT|UPS|ERA|DO[ET]|ID|LA|PA|ET|DE|E[DLM]|MA|CA|ER|OK|AL|WO|SEC|ETC|PHD|ADD)$/;
/** Words, names and acronyms of three letters that the lexicon lacks. Longer ones are said as words anyway. */
const shortWords = new Set(
  `abu ace amp amy ann ant ape app arc awe axe ben bin bob bog bud bun cad cam cod con cop cub dan del den dew dim
  dom dub dug duo dye eel elf elk elm eve fad fax fed fig fin fir flu foe fox fry gag gel gem geo gif gig gin god
  gum ham hay hen hid hog hop hub hue hut icy ink inn ivy jab jam jim joe jog jug kim kin lad lag lan las lee lit
  los mac mat max mob mod mop mug mum nap net nun oar oat ore owl pac pal paw pea peg pod pub pun pup rag ram rap
  ray rep rig rio rob rom rot rug rum rye sam san sew sim sip sly sob soy spa tab tan tar tim tin tom tow tub tug
  van vet von vow wan wax wig woe wow zip zoo`.split(/\s+/),
);

function isEnglishWord(written: string): boolean {
  const word = written.replace(/['’][A-Z]+$/, '');
  return (
    /N['’]T$/.test(written) || shortWords.has(word.toLowerCase()) || (tagsOf(word) !== undefined && hasVowel(word))
  );
}

const isPlainWord = (word: string): boolean => word.length > 1 && isEnglishWord(word) && !lookalikes.test(word);

function isShouted(words: string[], language: Language, { before, after }: Context): boolean {
  const sayable = words.filter((word) => hasVowel(word) && !roman.test(word));
  if (language === 'en') {
    const isState = words.join().length === 2 && /[A-Z]\w+, $/.test(before);
    return !isState && (words.some(isPlainWord) || (sayable.length > 1 && sayable.some(({ length }) => length > 5)));
  }
  const isWholeSentence = words.length > 1 && !/\p{Ll}/u.test(before + after);
  return isWholeSentence || sayable.some(({ length }) => length > 4) || sayable.length > (before ? 2 : 1);
}

/** Among words in capitals, some are initialisms all the same. */
function staysCapitalised(word: string, earlier: string, later: string, language: Language): boolean {
  if (!hasVowel(word) || (roman.test(word) && (word.length > 1 || language === 'en'))) return true;
  if (language !== 'en') return /^(?:EU|UE|USA|ЕС|ЄС|США)$/.test(word);
  if (word === 'A') return !later;
  if (word === 'US') return !earlier || /\b(?:THE|IN) $/.test(earlier);
  if (word === 'WHO' || word === 'IT') return /\b(?:THE|AN) $/.test(earlier);
  return /^(?:AI|ID|OK|LA)$/.test(word) || (!isEnglishWord(word) && /^.{1,4}(?:['’]S)?$/.test(word));
}

/** Voices spell out short words in capitals, so those that are only styled or stressed get small letters. */
export function capitalsRule(language: Language): Rule {
  return rule(capitalisedWords, ([written], context) => {
    const words = written.split(/[ ,:-]+/);
    const isList = language !== 'en' && written.split(', ').length === words.length;
    if (isList || !isShouted(words, language, context)) return undefined;
    return written.replace(/[^ ,:-]+/g, (word, at: number) => {
      if (staysCapitalised(word, written.slice(0, at), written.slice(at + word.length), language)) return word;
      const keepsCapital = (at === 0 && !/\p{L}/u.test(context.before)) || (language === 'en' && !isEnglishWord(word));
      return word.slice(0, Number(keepsCapital)) + word.slice(Number(keepsCapital)).toLocaleLowerCase(language);
    });
  });
}

/**
 * Outside English, a voice spells a short initialism only when small letters stand in the same clause. Full stops make
 * it do so in brackets, in lists, and in Chinese and Japanese. What is shaped like "ONU" or "CIA" is said as a word.
 */
export function initialismRule(language: Language): Rule {
  const isUnspaced = language === 'zh' || language === 'ja';
  const script = new Intl.Locale(language).maximize().script ?? '';
  const LETTERS = { Latn: '[A-ZÄÖÜ]', Cyrl: '[А-ЯІЄ]', Grek: '[Α-Ω]' }[isUnspaced ? 'Latn' : script] ?? '[]';
  const pattern = isUnspaced
    ? String.raw`\b${LETTERS}{2,3}\b`
    : String.raw`(?=${LETTERS}{2})(?<=^|\(|[,:] )${LETTERS}{2,3}(?=[),:]|\.?$)`;
  const wordShape = new RegExp(String.raw`^(?:(?!${VOWEL}).${VOWEL}.|${VOWEL}(?!${VOWEL}).${VOWEL}|США)$`);
  return rule(pattern, ([letters]) =>
    !isUnspaced && wordShape.test(letters) ? undefined : Array.from(letters).join('.'),
  );
}
