import type { Article } from '@earmark/contract';
import { useEffect, useState } from 'react';
import { refreshSubscription } from '../billing/subscription';
import { useSubscriptionStore } from '../stores';
import { oneAtATime } from '../utils/oneAtATime';

/** The server also counts the words that numbers are spoken with. */
const ESTIMATE_MARGIN = 1.25;

const refreshForAllRows = oneAtATime(refreshSubscription);

/** True for an article that failed for lack of minutes, once an upgrade or a new month has brought enough. */
export function useMinutesReturned(article: Article | undefined): boolean {
  const failedAt = article?.errorCode === 'QUOTA_EXCEEDED' ? article.updatedAt : undefined;
  const [checkedFor, setCheckedFor] = useState<string>();

  // The usage that the device knows may be older than the failure.
  useEffect(() => {
    if (failedAt) void refreshForAllRows().then(() => setCheckedFor(failedAt));
  }, [failedAt]);

  return useSubscriptionStore(({ entitlement, usage }) => {
    if (!article || !failedAt || checkedFor !== failedAt || !entitlement || !usage) return false;
    const minutesLeft = (entitlement.monthlyMinutes ?? Infinity) - usage.secondsSynthesized / 60;
    return minutesLeft >= Math.ceil(article.estMinutes * ESTIMATE_MARGIN);
  });
}
