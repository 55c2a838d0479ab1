import { type Language, type TextBlock, TITLE_BLOCK } from '@earmark/contract';
import { narrateBlock } from './narrateBlock';
import { markOfPlace } from './placeMark';
import type { SpokenRun, Utterance } from './utterance';

const MAX_CHUNK_LENGTH = 4500;
const CHUNK_ROOM = MAX_CHUNK_LENGTH - '<p></p>'.length;
const SITE_BREAK_MS = 250;
/** Anything longer is a slogan. */
const LONGEST_SITE_NAME = 40;

interface ArticleText {
  title: string;
  siteName?: string | null;
  /** The body without the title. */
  blocks: TextBlock[];
  language: Language;
}

/** The title and then its site, which counts as part of the title's last sentence because the text does not show it. */
function narrateTitle({ title, siteName, language }: ArticleText): Utterance[][] {
  const sentences = narrateBlock({ kind: 'heading', text: title, bold: [] }, TITLE_BLOCK, language);
  const last = sentences.at(-1)?.at(-1);
  if (!last || !siteName || siteName.length > LONGEST_SITE_NAME || title.includes(siteName)) return sentences;
  const runs = narrateBlock({ kind: 'paragraph', text: siteName, bold: [] }, TITLE_BLOCK, language)[0]?.[0]?.runs;
  if (runs) sentences.at(-1)?.splice(-1, 1, { ...last, breakMs: SITE_BREAK_MS }, { ...last, runs });
  return sentences;
}

function writeRun({ text, emphasised, phonemes }: SpokenRun): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  const words = phonemes ? `<phoneme alphabet="ipa" ph="${phonemes}">${escaped}</phoneme>` : escaped;
  return emphasised ? `<emphasis>${words}</emphasis>` : words;
}

function writeUtterance({ place, runs, breakMs }: Utterance): string {
  const pause = breakMs > 0 ? `<break time="${breakMs}ms"/>` : '';
  return `<s><mark name="${markOfPlace(place)}"/>${runs.map(writeRun).join('')}</s>${pause}`;
}

/** A sentence stays in one piece unless it would overfill a chunk by itself. */
function writeSentence(utterances: Utterance[]): string[] {
  const parts = utterances.map(writeUtterance);
  const whole = parts.join('');
  return whole.length <= CHUNK_ROOM ? [whole] : parts;
}

function packChunks(pieces: string[]): string[] {
  const chunks: string[] = [];
  let open = '';
  for (const piece of pieces) {
    if (open.length + piece.length > CHUNK_ROOM) {
      chunks.push(open);
      open = '';
    }
    open += piece;
  }
  return open ? [...chunks, open] : chunks;
}

/**
 * The article as one SSML document. Each `<p>` is a chunk of at most 4,500 characters, markup included, and each
 * `<s>` an utterance, whose `<mark>` gives its sentence's place in the text.
 */
export function writeSsml(article: ArticleText): string {
  const { blocks, language } = article;
  const sentences = [
    ...narrateTitle(article),
    ...blocks.flatMap((block, index) => narrateBlock(block, index, language)),
  ];
  return [
    `<speak version="1.1" xmlns="http://www.w3.org/2001/10/synthesis" xml:lang="${language}">`,
    ...packChunks(sentences.flatMap(writeSentence)).map((chunk) => `<p>${chunk}</p>`),
    '</speak>',
  ].join('\n');
}
