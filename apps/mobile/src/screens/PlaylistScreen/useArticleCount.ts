import { useOffline, usePlaylistStore, useSubscriptionStore } from '../../stores';
import { counted } from '../../utils/counted';

/** The line under the title, such as "3 of 20 articles". */
export function useArticleCount(): string {
  const count = usePlaylistStore(({ all }) => all.length);
  const loaded = usePlaylistStore(({ cursor }) => cursor !== undefined);
  const limit = useSubscriptionStore(({ entitlement }) => entitlement?.playlistLimit);
  const offline = useOffline();

  if (!loaded) return offline ? `${count} downloaded` : 'Updating…';
  // After a subscription ends, the playlist may hold more than its limit.
  if (limit && count <= limit) return `${count} of ${limit} articles`;
  return counted(count, 'article');
}
