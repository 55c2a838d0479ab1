import type { Article } from '@earmark/contract';
import { FINISHED_PERCENT } from '../stores';

/** Seconds at normal speed: the audio's, or the estimate until there is any. */
export function lengthOf({ audio, estMinutes }: Article): number {
  return audio?.expectedSec || estMinutes * 60;
}

export function secondsLeft(article: Article, heardPercent: number, speed: number): number {
  return (lengthOf(article) * (1 - heardPercent / FINISHED_PERCENT)) / speed;
}

/** Such as "4 min" or "2 h 5 min", rounded up as an article's estimate is. */
export function formatMinutes(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}
