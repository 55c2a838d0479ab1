import { formatSpeed, NORMAL_SPEED } from '@earmark/contract';
import { useListedArticles } from '../../hooks/useListedArticles';
import { formatMinutes, secondsLeft } from '../../playlist/listeningTime';
import {
  useDownloadsStore,
  usePlaylistStore,
  usePositionsStore,
  usePreferencesStore,
  useSubscriptionStore,
  useSyncStalled,
} from '../../stores';
import { wholeList } from '../../types/listView';
import { counted } from '../../utils/counted';

function useArticleCount(): string {
  const count = usePlaylistStore(({ all }) => all.length);
  const loaded = usePlaylistStore(({ cursor }) => cursor !== undefined);
  const limit = useSubscriptionStore(({ entitlement }) => entitlement?.playlistLimit);
  const downloaded = useDownloadsStore((downloads) => Object.keys(downloads).length);
  const stalled = useSyncStalled();

  if (!loaded) return stalled ? `${downloaded} downloaded` : 'Updating…';
  // After a subscription ends, the playlist may hold more than its limit.
  if (limit && count <= limit) return `${count} of ${limit} articles`;
  return counted(count, 'article');
}

function useTimeAhead(): string | undefined {
  const unheard = useListedArticles({ ...wholeList, tab: 'toHear' });
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  return usePositionsStore((positions) => {
    const seconds = unheard.reduce(
      (sum, article) => sum + secondsLeft(article, positions[article.id]?.heardPercent ?? 0, speed),
      0,
    );
    if (seconds === 0) return undefined;
    return `${formatMinutes(seconds)} to hear${speed === NORMAL_SPEED ? '' : ` at ${formatSpeed(speed)}`}`;
  });
}

/** The line under the title, such as "3 of 20 articles · 14 min to hear at 1.37x". */
export function usePlaylistSummary(): string {
  return [useArticleCount(), useTimeAhead()].filter(Boolean).join(' · ');
}
