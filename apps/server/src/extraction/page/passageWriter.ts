import { Refusal, type Omission } from '@earmark/contract';
import { MAX_PASSAGES } from '../limits';
import { withoutTypedMarkers } from './noteMarkers';
import { toPassage, type Passage, type Run, type Setting } from './passage';
import { withoutAsides } from './unspoken';

// Plain text is wrapped at about this width, so a line this long was not ended on purpose.
const WRAPPED_LINE_LENGTH = 55;

/** Gathers the text met on a walk through a page into passages. */
export class PassageWriter {
  readonly passages: Passage[] = [];
  private runs: Run[] = [];
  private lineBreaks = 0;
  private follows: Passage['follows'];
  private dropCap = '';

  /** The last few characters of the open passage. */
  get ending(): string {
    return this.runs.at(-1)?.text.slice(-8) ?? '';
  }

  write(text: string, setting: Setting): void {
    if (!setting.preformatted) return this.append(withoutAsides(withoutTypedMarkers(text), setting), setting);
    const lines = text.split('\n');
    lines.forEach((line, nth) => {
      const isLast = nth === lines.length - 1;
      this.append(isLast ? line : `${line} `, setting);
      if (isLast || line.length >= WRAPPED_LINE_LENGTH) return;
      if (line.trim() || nth === 0) this.breakLine(setting);
      else this.endPassage();
    });
  }

  breakLine(setting: Setting): void {
    this.append(' ', setting);
    this.lineBreaks += 1;
  }

  /** Punctuates the cell just written, so that a row's values are heard apart. */
  endCell(mark: string): void {
    while (this.runs.at(-1)?.text.trim() === '') this.runs.pop();
    const last = this.runs.at(-1);
    if (last) last.text = `${last.text.trimEnd().replace(/[^,.:;!?。]$/, `$&${mark}`)} `;
  }

  /** Keeps an initial for the text that follows, which may be in the next block. */
  holdDropCap(letter: string): void {
    this.dropCap = letter;
  }

  note(divider: Passage['follows']): void {
    if (this.runs.length === 0) this.follows = divider;
  }

  omit(omission: Omission): void {
    const omitted = this.passages.at(-1)?.omittedAfter;
    if (!omitted?.includes(omission)) omitted?.push(omission);
  }

  endPassage(): void {
    if (this.runs.length === 0) return;
    const passage = toPassage(this.runs, { index: this.passages.length, follows: this.follows });
    this.runs = [];
    if (passage && this.passages.push(passage) > MAX_PASSAGES) throw new Refusal('ARTICLE_TOO_LONG');
    // A line of stars or dashes divides the text as a rule does.
    this.follows = passage ? undefined : 'rule';
  }

  private append(text: string, setting: Setting): void {
    if (!text.trim()) {
      if (this.runs.length > 0) this.runs.push({ text, setting });
      return;
    }
    if (this.closesEmptyBrackets(text)) return this.append(text.slice(1), setting);
    const wrapsSentence = this.lineBreaks === 1 && /^\s*\p{Ll}/u.test(text) && !setting.link;
    if (this.lineBreaks > 0 && !wrapsSentence) this.endPassage();
    this.lineBreaks = 0;
    this.runs.push({ text: this.spaced(text), setting });
  }

  /** Takes back an opening bracket when all that stood after it was note markers. */
  private closesEmptyBrackets(text: string): boolean {
    if (!/^[\])]/.test(text)) return false;
    const place = this.runs.findLastIndex((run) => /[^\s,–-]/.test(run.text));
    const opening = this.runs[place];
    if (!opening || !/[\s.,][[(]$|\[$/.test(opening.text)) return false;
    this.runs.splice(place, Infinity, { ...opening, text: opening.text.slice(0, -1).trimEnd() });
    return true;
  }

  /** Restores the spacing that style sheets give: none after a drop cap, and some between a label and a sentence. */
  private spaced(text: string): string {
    const { dropCap } = this;
    this.dropCap = '';
    // These letters are whole words in some languages, so a space after one is meant.
    if (dropCap) return dropCap + (/[AÀEÉIOYАВИКОСУЯ]/.test(dropCap) ? text.replace(/^\n\s*/, '') : text.trimStart());
    return /^\p{Lu}\p{Ll}/u.test(text) && /\p{Ll}{3}[.!?:]?$/u.test(this.ending) ? ` ${text}` : text;
  }
}
