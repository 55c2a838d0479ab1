import { TITLE_BLOCK, type ArticleWithText, type TextBlock, type TextPlace } from '@earmark/contract';
import type { Playback } from '../../stores';
import { countLeading } from '../../utils/countLeading';

/** One row of the text: a block, or a part of a very long one. */
export interface Passage extends TextPlace {
  source: TextBlock;
}

/** A stretch of a passage that is one sentence, or lies between two. */
export interface Stretch {
  sentence?: TextPlace;
  runs: { text: string; bold: boolean }[];
}

interface Range {
  from: number;
  to: number;
}

// A list recycles whole rows, so a page with no paragraph breaks must not become one row.
const LONGEST_PASSAGE = 3000;

function passageEnd(text: string, from: number): number {
  if (text.length - from <= LONGEST_PASSAGE) return text.length;
  const most = text.slice(from, from + LONGEST_PASSAGE);
  const whole = /^.*(?:[.!?؟।]\s|[。！？])/s.exec(most) ?? /^.*\s/s.exec(most) ?? /^.*[^\ud800-\udbff]/s.exec(most);
  return from + (whole?.[0] ?? most).length;
}

export function toPassages(title: string, blocks: TextBlock[]): Passage[] {
  const passages: Passage[] = [
    { block: TITLE_BLOCK, from: 0, to: title.length, source: { kind: 'heading', text: title, bold: [] } },
  ];
  blocks.forEach((source, block) => {
    for (let from = 0, to; from < source.text.length; from = to) {
      to = passageEnd(source.text, from);
      passages.push({ block, from, to, source });
    }
  });
  return passages;
}

function endsBefore(first: TextPlace, second: TextPlace): boolean {
  return first.block < second.block || (first.block === second.block && first.to <= second.from);
}

export function indexOfPassage(passages: readonly Passage[], sentence: TextPlace): number {
  return countLeading(passages, (passage) => endsBefore(passage, sentence));
}

export function sentencesIn(passage: Passage, sentences: TextPlace[]): TextPlace[] {
  return sentences.slice(
    countLeading(sentences, (sentence) => endsBefore(sentence, passage)),
    countLeading(sentences, (sentence) => !endsBefore(passage, sentence)),
  );
}

/** Undefined unless the text is the open article's. */
export function spokenIn({ id, sentences }: ArticleWithText, { articleId, place }: Playback): TextPlace | undefined {
  return id === articleId ? sentences[place.sentence] : undefined;
}

/** Covers a range with the ordered marks that lie in it and the gaps between them. */
function cut<Mark extends Range>(whole: Range, marks: Mark[]): (Range & { mark?: Mark })[] {
  const pieces: (Range & { mark?: Mark })[] = [];
  let reached = whole.from;
  for (const mark of marks) {
    const from = Math.max(reached, mark.from);
    const to = Math.min(whole.to, mark.to);
    if (from >= to) continue;
    pieces.push({ from: reached, to: from }, { from, to, mark });
    reached = to;
  }
  return [...pieces, { from: reached, to: whole.to }].filter(({ from, to }) => from < to);
}

export function toStretches(passage: Passage, sentences: TextPlace[]): Stretch[] {
  const { text, bold } = passage.source;
  return cut(passage, sentences).map((piece) => ({
    sentence: piece.mark,
    runs: cut(piece, bold).map(({ from, to, mark }) => ({ text: text.slice(from, to), bold: mark !== undefined })),
  }));
}
