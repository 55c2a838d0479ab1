import { usePlaybackStore, type Playback } from '../stores';

const MINUTE_MS = 60_000;
// Last night's timer must not end this morning's commute.
const LONGEST_BREAK_MS = 30 * MINUTE_MS;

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
export function countDownToSleep(): boolean {
  const { sleep, sounding } = usePlaybackStore.getState();
  const passedMs = Date.now() - countedAt;
  countedAt = Date.now();
  if (sleep && passedMs > LONGEST_BREAK_MS) usePlaybackStore.setState({ sleep: null });
  if (sleep?.until !== 'timeUp' || !sounding || passedMs > LONGEST_BREAK_MS) return false;
  const leftMs = sleep.leftMs - passedMs;
  usePlaybackStore.setState({ sleep: leftMs > 0 ? { ...sleep, leftMs } : null });
  return leftMs <= 0;
}
