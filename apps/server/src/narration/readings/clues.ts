import { likeliestTag, tagsOf } from '../lexicon';

export interface Token {
  /** In small letters. */
  word: string;
  from: number;
  tag: string;
  /** A capital that the start of a sentence or a headline's style does not explain. */
  hasCapital: boolean;
  isSmall: boolean;
}

/** What the model knows of one place in a sentence. */
export interface Clues {
  /** Tell a noun's place from a verb's, whatever the word. */
  grammar: string[];
  /** Weighed for each homograph separately. */
  company: string[];
  /** Written without a capital, so that it is no name. */
  isSmall: boolean;
}

const tokenPattern = /n['’]t\b|['’](?:s|ve|d|ll|re|m)\b|\p{L}+(?=n['’]t\b)|\p{L}+|[^\s"“”]/gu;
const OPEN_CLASS = /^(?:NN|JJ|VB)/;
const TOPIC_REACH = 25;
const STEM_LENGTH = 5;

export function tokenize(sentence: string): Token[] {
  const isHeadline = !/\b\p{Ll}{5}|\.$/u.test(sentence) && !/\b(?:is|was|are|has)\b/.test(sentence);
  return Array.from(sentence.matchAll(tokenPattern), ({ 0: written, index: from }, position) => {
    const word = written.toLowerCase().replace('’', "'");
    const hasCapital = /^\p{Lu}/u.test(written) && position > 0 && !isHeadline;
    const isAuxiliary = /^d(?:o|oes|id)(?: not|n['’]t)/i.test(sentence.slice(from, from + 8));
    const tag = isAuxiliary ? 'MD' : /\p{L}/u.test(word) ? likeliestTag(word) : word;
    const isName = hasCapital && (OPEN_CLASS.test(tag) || !tagsOf(word));
    return { word, from, hasCapital, isSmall: written === word, tag: isName ? `NNP${tag === 'NNS' ? 'S' : ''}` : tag };
  });
}

export function cluesAt(tokens: Token[], index: number): Clues {
  const word = (offset: number): string => tokens[index + offset]?.word ?? '';
  const tag = (offset: number): string => tokens[index + offset]?.tag ?? '';
  const tags = (offset: number): string => tagsOf(word(offset))?.slice(0, 2).join('/') ?? tag(offset);

  /** The offset of the nearest token, going in one direction, whose tag fits. */
  function nearest(step: 1 | -1, wanted: RegExp): number {
    let offset = step;
    while (tag(offset) && !wanted.test(tag(offset))) offset += step;
    return offset;
  }

  const lead = nearest(-1, /^(?!RB$)/);
  const phraseStart = nearest(-1, /^(?!(?:JJ.?|NNP?|CD|RB|-)$)/);
  const phraseEnd = nearest(1, /^(?!JJ|NN|CD|RB|-)/);
  const verbBefore = tag(nearest(-1, /^(?:VB|MD|TO)/));
  const verbAfter = tag(nearest(1, /^(?:VB[DZPN]|MD|W|[,;:])/));
  const near = [
    'always',
    `capital:${index === 0 ? 'first' : tokens[index]?.hasCapital}`,
    `<${word(-1)}`,
    `>${word(1)}`,
    `lead:${tag(lead)}`,
    `next:${tag(1)}`,
  ];
  const topic = tokens
    .slice(Math.max(0, index - TOPIC_REACH), index + TOPIC_REACH)
    .filter((token) => token !== tokens[index] && OPEN_CLASS.test(token.tag))
    .map((token) => `~${token.word.slice(0, STEM_LENGTH)}`);

  return {
    grammar: [
      ...near,
      `<<${word(lead)}`,
      `<<${word(lead - 1)} ${tag(lead)}`,
      `${tags(-1)} _`,
      `_ ${tags(1)}`,
      `${tag(-2)} ${tag(-1)} _`,
      `${tag(-1)} _ ${tag(1)}`,
      `_ ${tag(1)} ${tag(2)}`,
      `opens:${tag(phraseStart)} ${phraseStart < -1}`,
      `closes:${tag(phraseEnd)} ${phraseEnd > 1}`,
      `verb:${verbBefore} ${tag(lead)}`,
      `verbs:${verbBefore !== ''} ${tag(lead) === 'NNS'} ${verbAfter}`,
      `past:${tokens.some((token, at) => at !== index && token.tag === 'VBD')}`,
    ],
    company: [...near, ...new Set(topic)],
    isSmall: tokens[index]?.isSmall ?? false,
  };
}
