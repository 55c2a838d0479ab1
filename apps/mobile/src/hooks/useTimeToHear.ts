import type { Article } from '@earmark/contract';
import { formatMinutes, secondsLeft } from '../playlist/listeningTime';
import { FINISHED_PERCENT, useHeardPercent, usePreferencesStore } from '../stores';

/** "6 min" as estimated, or "4 min left" at the listener's speed once begun. Undefined until the page has been read. */
export function useTimeToHear(article: Article): string | undefined {
  const heardPercent = useHeardPercent(article.id);
  const begun = heardPercent > 0 && heardPercent < FINISHED_PERCENT;
  return usePreferencesStore(({ defaultSpeed }) => {
    if (begun) return `${formatMinutes(secondsLeft(article, heardPercent, defaultSpeed))} left`;
    return article.estMinutes > 0 ? formatMinutes(article.estMinutes * 60) : undefined;
  });
}
