/** The greatest length of one piece of a growing stream. */
export const SEGMENT_SEC = 2;

// A measured pace wavers, so plan for a little less of it.
const PACE_TRUST = 0.85;

/** AVPlayer is said to start no sooner than with this many target durations. */
export const MOST_LEAD_RELOADS = 3;
/** ExoPlayer starts no sooner than this. */
const SHORTEST_LEAD_SEC = 2.5;
/** The time from asking for a playlist to having its new segment, on a mobile network. */
const FETCH_SEC = 0.7;
const USUAL_SENTENCE_SEC = 6;
/** A voice that is not this many times as fast as its listener may spend a whole reload interval on one sentence. */
const EASY_OUTRUN = 2.5;

/** The HLS target duration. Players that have run dry give up after 3.5 of them, which is time for a long sentence. */
export function reloadIntervalSec(pace: number): number {
  return Math.min(10, Math.max(SEGMENT_SEC, Math.ceil(USUAL_SENTENCE_SEC / pace)));
}

/** The audio that a player uses up before it can have fetched more. */
export function minimumLeadSec(reloadSec: number, speed: number): number {
  return Math.max(SHORTEST_LEAD_SEC, (reloadSec + FETCH_SEC) * speed);
}

interface Race {
  /** Seconds of audio made per second. */
  pace: number;
  speed: number;
  /** Audio from the listener's position to the expected end. */
  remainingSec: number;
}

/** The audio that a stream needs before it is offered. A player that finds no more asks again in half the time. */
export function startingLeadSec(reloadSec: number, { pace, speed }: Pick<Race, 'pace' | 'speed'>): number {
  return minimumLeadSec(pace < EASY_OUTRUN * speed ? 1.5 * reloadSec : reloadSec, speed);
}

/** How much audio must lie ahead of a listener so that they reach the end without catching up. */
export function headStartSec({ pace, speed, remainingSec }: Race): number {
  const shortfall = Math.max(0, 1 - (pace * PACE_TRUST) / speed);
  return Math.min(remainingSec, minimumLeadSec(reloadIntervalSec(pace), speed) + remainingSec * shortfall);
}
