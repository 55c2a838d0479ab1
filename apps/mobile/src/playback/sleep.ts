import { usePlaybackStore, type Playback } from '../stores';

const MINUTE_MS = 60_000;

export type SleepChoice = number | 'articleEnd' | 'off';

let countedAt = 0;

/** A number is minutes of listening. */
export function planSleep(choice: SleepChoice): void {
  countedAt = Date.now();
  if (typeof choice === 'number') {
    usePlaybackStore.setState({ sleep: { until: 'timeUp', minutes: choice, leftMs: choice * MINUTE_MS } });
  } else {
    usePlaybackStore.setState({ sleep: choice === 'off' ? null : { until: choice } });
  }
}

export function sleepChoiceOf({ sleep }: Playback): SleepChoice {
  return sleep?.until === 'timeUp' ? sleep.minutes : (sleep?.until ?? 'off');
}

export function sleepMinutesOf({ sleep }: Playback): number | undefined {
  return sleep?.until === 'timeUp' ? Math.ceil(sleep.leftMs / MINUTE_MS) : undefined;
}

/** Counts down on the player's reports, since Android stops timers in the background. True when the time is up. */
export function countDownToSleep({ sleep, positionSec }: Playback, before: Playback): boolean {
  if (sleep?.until !== 'timeUp') return false;
  if (!before.sounding) countedAt = Date.now();
  if (positionSec === before.positionSec) return false;
  const leftMs = sleep.leftMs - (Date.now() - countedAt);
  countedAt = Date.now();
  usePlaybackStore.setState({ sleep: leftMs > 0 ? { ...sleep, leftMs } : null });
  return leftMs <= 0;
}
