import type { TextPlace } from '@earmark/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { indexOfPassage, type Passage } from './passages';

// Shares of the visible height: the sentence is brought to REST once it lies outside HIGHEST to LOWEST.
const HIGHEST = 0.05;
const REST = 0.2;
const LOWEST = 0.85;
const NEAR = 1.5;

const GLIDE_MS = 700;
const CHECK_MS = 60;
const MOST_CHECKS = 30;
const STEADY_CHECKS = 4;

/** Where a place lies, from 0 at the top of the view to 1 at its bottom. */
interface Sighting {
  index: number;
  top: number;
  bottom: number;
  /** The scroll offset that would bring it to REST. */
  restingOffset: number;
}

/** Keeps the spoken sentence in view, until the listener scrolls it out of sight. */
export class Follower {
  private readonly list: FlashListRef<Passage>;
  private readonly onAway: (away: boolean) => void;
  private readonly animated: boolean;
  private spoken?: TextPlace;
  private away = false;
  private dragging = false;
  /** Set while the list moves on our own account, so that the movement is not taken for the listener's. */
  private move?: { timer?: ReturnType<typeof setTimeout> };

  constructor(list: FlashListRef<Passage>, onAway: (away: boolean) => void, animated: boolean) {
    this.list = list;
    this.onAway = onAway;
    this.animated = animated;
  }

  aimAt(sentence: TextPlace): void {
    this.spoken = sentence;
    const seen = this.sight(sentence);
    if (this.away || this.dragging || !seen || (seen.top >= HIGHEST && seen.bottom <= LOWEST)) return;
    if (Math.abs(seen.top) > NEAR || this.move) return void this.jumpTo(sentence);
    this.after(GLIDE_MS, () => this.review());
    this.list.scrollToOffset({ offset: seen.restingOffset, animated: this.animated });
  }

  comeBack(sentence: TextPlace): void {
    this.setAway(false);
    this.aimAt(sentence);
  }

  /** Shows another place, whatever the voice is at. */
  visit(place: TextPlace): void {
    void this.jumpTo(place);
  }

  /** Keeps hold of the spoken sentence while the text is laid out anew. */
  holdOn(): void {
    if (this.spoken && !this.away) void this.jumpTo(this.spoken);
  }

  review(): void {
    const seen = !this.move && this.spoken && this.sight(this.spoken);
    if (seen) this.setAway(seen.bottom < 0 || seen.top > 1);
  }

  setDragging(dragging: boolean): void {
    this.dragging = dragging;
    this.rest();
  }

  rest(): void {
    clearTimeout(this.move?.timer);
    this.move = undefined;
  }

  private sight(place: TextPlace): Sighting | undefined {
    const { list } = this;
    const passages = list.props.data ?? [];
    const index = indexOfPassage(passages, place);
    const [passage, row] = [passages[index], list.getLayout(index)];
    if (!passage || !row) return undefined;
    const { height } = list.getWindowSize();
    // Nested text cannot be measured, so its share of the characters stands for its share of the height.
    const depthOf = (offset: number): number =>
      list.getFirstItemOffset() +
      row.y +
      row.height * Math.min(1, (offset - passage.from) / (passage.to - passage.from));
    const inView = (offset: number): number => (depthOf(offset) - list.getAbsoluteLastScrollOffset()) / height;
    const restingOffset = Math.max(0, depthOf(place.from) - REST * height);
    return { index, top: inView(place.from), bottom: inView(place.to), restingOffset };
  }

  private async jumpTo(place: TextPlace): Promise<void> {
    const seen = this.sight(place);
    if (!seen) return;
    this.rest();
    const move = (this.move = {});
    if (Math.abs(seen.top) > NEAR) await this.list.scrollToIndex({ index: seen.index });
    if (move === this.move) this.settleOn(place, MOST_CHECKS, 0);
  }

  /** The heights of distant rows are guesses, which the list goes on correcting for a while after it gets there. */
  private settleOn(place: TextPlace, checksLeft: number, steadyChecks: number): void {
    const before = this.sight(place);
    if (before) this.list.scrollToOffset({ offset: before.restingOffset, animated: false });
    this.after(CHECK_MS, () => {
      const top = this.sight(place)?.top ?? 0;
      const steady = top === before?.top && top >= 0 && top < 1 ? steadyChecks + 1 : 0;
      if (steady < STEADY_CHECKS && checksLeft > 0) this.settleOn(place, checksLeft - 1, steady);
      else this.review();
    });
  }

  private after(delayMs: number, goOn: () => void): void {
    this.rest();
    const timer = setTimeout(() => {
      this.move = undefined;
      goOn();
    }, delayMs);
    this.move = { timer };
  }

  private setAway(away: boolean): void {
    this.away = away;
    this.onAway(away);
  }
}
