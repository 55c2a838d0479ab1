const alarms = new Set<{ dueAt: number; ring(): void }>();

/** A timer that `tickClock` also fires, since Android stops JavaScript timers in the background. Returns its stop. */
export function after(delayMs: number, act: () => void): () => void {
  const alarm = { dueAt: Date.now() + delayMs, ring };
  const timer = setTimeout(ring, delayMs);
  function stop(): void {
    clearTimeout(timer);
    alarms.delete(alarm);
  }
  function ring(): void {
    stop();
    act();
  }
  alarms.add(alarm);
  return stop;
}

export function every(intervalMs: number, act: () => void): () => void {
  let stop = after(intervalMs, function repeat() {
    stop = after(intervalMs, repeat);
    act();
  });
  return () => stop();
}

export function wait(delayMs: number): Promise<void> {
  return new Promise((resolve) => after(delayMs, resolve));
}

/** Called on each report of a native player, which keep coming while the screen is locked. */
export function tickClock(): void {
  for (const alarm of [...alarms]) if (alarms.has(alarm) && alarm.dueAt <= Date.now()) alarm.ring();
}
