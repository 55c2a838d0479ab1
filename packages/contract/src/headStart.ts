/** The greatest length of one piece of a growing stream. */
export const SEGMENT_SEC = 2;

// A measured pace wavers, so plan for a little less of it.
const PACE_TRUST = 0.85;

/** The HLS target duration: slow voices go quiet for longer, and players give up after 3.5 unchanged ones. */
export function reloadIntervalSec(pace: number): number {
  return Math.min(10, Math.max(SEGMENT_SEC, Math.ceil(20 / pace)));
}

/** The audio a player uses up between two reloads, plus one segment. AVPlayer wants three reloads' worth. */
export function minimumLeadSec(reloadSec: number, speed: number): number {
  return Math.max(reloadSec * speed + SEGMENT_SEC, reloadSec * 3);
}

interface Race {
  /** Seconds of audio made per second. */
  pace: number;
  speed: number;
  /** Audio from the listener's position to the expected end. */
  remainingSec: number;
}

/** How much audio must lie ahead of a listener so that they reach the end without catching up. */
export function headStartSec({ pace, speed, remainingSec }: Race): number {
  const shortfall = Math.max(0, 1 - (pace * PACE_TRUST) / speed);
  return Math.min(remainingSec, minimumLeadSec(reloadIntervalSec(pace), speed) + remainingSec * shortfall);
}
