import { speechSecOf } from '../sound/clip';
import type { Spoken } from './messages';

/** What each new measurement leaves of the earlier ones. */
const MEMORY = 0.9;

/** The measured speed of each model on this machine. */
export class SpeedGauge {
  private readonly totals = new Map<string, { audioSec: number; busySec: number }>();

  note(model: string, spoken: Spoken): void {
    if (speechSecOf(spoken) === 0) return;
    const before = this.totals.get(model) ?? { audioSec: 0, busySec: 0 };
    this.totals.set(model, {
      audioSec: before.audioSec * MEMORY + spoken.lengthSec,
      busySec: before.busySec * MEMORY + spoken.busySec,
    });
  }

  /** Seconds of audio per second on one core; real time for a model that has yet to speak. */
  speedOf(model: string): number {
    const total = this.totals.get(model);
    return total ? total.audioSec / total.busySec : 1;
  }
}
