import type { TextPlace } from '@earmark/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { indexOfPassage, type Passage } from './passages';

// Shares of the visible height: the sentence is brought to REST once it lies outside HIGHEST to LOWEST.
const HIGHEST = 0.05;
const REST = 0.2;
const LOWEST = 0.85;
const GLIDE_MS = 700;

/** Keeps the spoken sentence in view, until the listener scrolls it out of sight. */
export class Follower {
  private readonly list: FlashListRef<Passage>;
  private readonly onAway: (away: boolean) => void;
  private readonly animated: boolean;
  private target?: { index: number; top: number; bottom: number };
  private away = false;
  private dragging = false;
  /** Set while the list moves on our own account, so that the movement is not taken for the listener's. */
  private glide?: ReturnType<typeof setTimeout>;

  constructor(list: FlashListRef<Passage>, onAway: (away: boolean) => void, animated: boolean) {
    this.list = list;
    this.onAway = onAway;
    this.animated = animated;
  }

  aimAt(sentence: TextPlace, passages: Passage[]): void {
    const index = indexOfPassage(passages, sentence);
    const passage = passages[index];
    if (!passage) return;
    // Nested text cannot be measured, so its share of the characters stands for its share of the height.
    const share = (offset: number): number => Math.min(1, (offset - passage.from) / (passage.to - passage.from));
    this.target = { index, top: share(sentence.from), bottom: share(sentence.to) };
    if (!this.away && !this.dragging) void this.steer();
  }

  comeBack(): void {
    this.setAway(false);
    void this.steer();
  }

  review(): void {
    const seen = !this.glide && this.measure();
    if (seen) this.setAway(seen.bottom < 0 || seen.top > 1);
  }

  setDragging(dragging: boolean): void {
    this.dragging = dragging;
    this.rest();
  }

  /** Where the sentence lies, from 0 at the top of the view to 1 at its bottom. */
  private measure(): { top: number; bottom: number; restingOffset: number } | undefined {
    const { list, target } = this;
    const row = target && list.getLayout(target.index);
    if (!target || !row) return undefined;
    const { height } = list.getWindowSize();
    const rowTop = list.getFirstItemOffset() + row.y;
    const inView = (share: number): number =>
      (rowTop + share * row.height - list.getAbsoluteLastScrollOffset()) / height;
    const restingOffset = Math.max(0, rowTop + target.top * row.height - REST * height);
    return { top: inView(target.top), bottom: inView(target.bottom), restingOffset };
  }

  private async steer(): Promise<void> {
    const seen = this.measure();
    if (!seen || !this.target || (seen.top >= HIGHEST && seen.bottom <= LOWEST)) return;
    const near = Math.abs(seen.top) < 1.5;
    this.beginGlide();
    // The heights of distant rows are guesses until the list has been there.
    if (!near) await this.list.scrollToIndex({ index: this.target.index });
    this.beginGlide();
    this.setAway(false);
    this.list.scrollToOffset({ offset: (this.measure() ?? seen).restingOffset, animated: near && this.animated });
  }

  private beginGlide(): void {
    this.rest();
    this.glide = setTimeout(() => {
      this.rest();
      this.review();
    }, GLIDE_MS);
  }

  rest(): void {
    clearTimeout(this.glide);
    this.glide = undefined;
  }

  private setAway(away: boolean): void {
    this.away = away;
    this.onAway(away);
  }
}
