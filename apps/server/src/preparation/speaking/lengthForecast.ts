import type { TextPlace, TimedSentence } from '@earmark/contract';

/** The estimate from the word count weighs as much as this many spoken characters. */
const ESTIMATE_WEIGHT = 1000;

/** Predicts a recording's whole length, moving from the word count's estimate to the voice's own rate. */
export class LengthForecast {
  private readonly characters: number;
  private readonly estimatedSecPerCharacter: number;
  private spokenCharacters = 0;
  private spokenSec = 0;

  constructor(places: TextPlace[], estimateSec: number) {
    const lengths = new Map(places.map(({ block, from, to }) => [`${block} ${from}`, to - from]));
    this.characters = [...lengths.values()].reduce((sum, length) => sum + length, 0);
    this.estimatedSecPerCharacter = estimateSec / this.characters;
  }

  hear(sentences: TimedSentence[]): void {
    for (const { from, to, endSec } of sentences) {
      this.spokenCharacters += to - from;
      this.spokenSec = endSec;
    }
  }

  get totalSec(): number {
    const secPerCharacter =
      (this.spokenSec + this.estimatedSecPerCharacter * ESTIMATE_WEIGHT) / (this.spokenCharacters + ESTIMATE_WEIGHT);
    return this.spokenSec + (this.characters - this.spokenCharacters) * secPerCharacter;
  }
}
