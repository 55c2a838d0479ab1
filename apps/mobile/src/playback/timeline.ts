import type { Place } from '../stores';
import { countLeading } from '../utils/countLeading';

// A player lands a hair before the second it was sent to.
const SEEK_SLACK_SEC = 0.02;

/** When each sentence of one audio begins. The unspoken ones share what is left of the expected length. */
export class Timeline {
  readonly lastSentence: number;
  private readonly lengthsSec: (number | null)[];
  private readonly startsSec = [0];

  constructor(lengthsSec: (number | null)[], expectedSec: number) {
    const spoken = lengthsSec.filter((length) => length !== null);
    const leftSec = spoken.reduce((left, length) => left - length, expectedSec);
    const likelySec = Math.max(1, leftSec / (lengthsSec.length - spoken.length));
    for (const length of lengthsSec) this.startsSec.push(this.lengthSec + (length ?? likelySec));
    this.lengthsSec = lengthsSec;
    this.lastSentence = lengthsSec.length - 1;
  }

  get lengthSec(): number {
    return this.startsSec.at(-1) ?? 0;
  }

  secondOf({ sentence, offsetSec }: Place): number {
    return (this.startsSec[sentence] ?? this.lengthSec) + offsetSec;
  }

  /** Where a seek lands: an unspoken sentence can be entered only at its start. */
  placeAt(second: number): Place {
    const place = this.placeUpTo(this.lastSentence, second);
    return this.lengthsSec[place.sentence] === null ? { ...place, offsetSec: 0 } : place;
  }

  /** Where sound that began at `from` has got to. Past the known lengths, the offset grows and nothing is guessed. */
  placeReached(from: number, second: number): Place {
    const latest = Math.min(this.firstUnspoken(from), this.lastSentence);
    return this.placeUpTo(latest, Math.max(second, this.secondOf({ sentence: from, offsetSec: 0 })));
  }

  /** The second at which the unbroken sound from this sentence ends. */
  preparedSec(from: number): number {
    return this.secondOf({ sentence: this.firstUnspoken(from), offsetSec: 0 });
  }

  private firstUnspoken(from: number): number {
    const sentence = this.lengthsSec.indexOf(null, from);
    return sentence < 0 ? this.lengthsSec.length : sentence;
  }

  private placeUpTo(latest: number, second: number): Place {
    const begun = countLeading(this.startsSec, (startSec) => startSec <= second + SEEK_SLACK_SEC);
    const sentence = Math.max(0, Math.min(begun - 1, latest));
    return { sentence, offsetSec: Math.max(0, second - this.secondOf({ sentence, offsetSec: 0 })) };
  }
}
