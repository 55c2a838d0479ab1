import { counted } from './counted';

function split(seconds: number): [hours: number, minutes: number, seconds: number] {
  const whole = Math.max(0, Math.floor(seconds));
  return [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
}

/** "3:07" or "1:03:07". */
export function formatClock(totalSeconds: number): string {
  const parts = split(totalSeconds);
  const [first, ...rest] = parts[0] > 0 ? parts : parts.slice(1);
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "3 minutes 7 seconds", since screen readers take "3:07" for a time of day. */
export function speakClock(totalSeconds: number): string {
  const [hours, minutes, seconds] = split(totalSeconds);
  const parts = [hours && counted(hours, 'hour'), minutes && counted(minutes, 'minute'), counted(seconds, 'second')];
  return parts.filter(Boolean).join(' ');
}
