import type { Omission, TextBlock } from '@earmark/contract';
import type { Passage } from '../page/passage';
import { endsSentence } from '../page/text';

const MIN_STANDFIRST_SIZE = 100;
/** A listing or table may follow a caption, a file name and a button that are not read either. */
const MAX_LABELS = 3;

/** Many sites mark up the introduction below the headline as a heading. */
function kindOf({ kind, size, text }: Passage): TextBlock['kind'] {
  return kind === 'heading' && size >= MIN_STANDFIRST_SIZE && endsSentence(text) ? 'paragraph' : kind;
}

function omittedAfter(passage: Passage, next: Passage | undefined, passages: Passage[]): Omission[] {
  const skipped = passages.slice(passage.index + 1, Math.min(next?.index ?? Infinity, passage.index + 1 + MAX_LABELS));
  const skipsTable = !passage.setting.inRow && !next?.setting.inRow && skipped.some(({ setting }) => setting.inRow);
  const omissions = [passage, ...skipped].flatMap((line) => line.omittedAfter);
  return [...new Set<Omission>(skipsTable ? [...omissions, 'table'] : omissions)];
}

/** The article's passages as blocks, each with what is left out after it. `passages` are all those of its page. */
export function toBlocks(body: Passage[], passages: Passage[]): TextBlock[] {
  return body.map((passage, nth) => {
    const block = { kind: kindOf(passage), text: passage.text, bold: passage.bold };
    const omitted = omittedAfter(passage, body[nth + 1], passages);
    return omitted.length > 0 ? { ...block, omittedAfter: omitted } : block;
  });
}
