import { useOffline } from './connectionStore';
import { createDeviceStore } from './createDeviceStore';
import { usePlaylistStore } from './playlistStore';

export const noArticles = { all: 0, favourites: 0 };

/** How many articles the playlist held at the last sync. The device keeps only the downloaded ones themselves. */
export const usePlaylistSizeStore = createDeviceStore('playlistSize', noArticles);

/** Whether syncing has stopped, for want of a connection or because the server turned it down. */
export function useSyncStalled(): boolean {
  const refused = usePlaylistStore(({ failure }) => failure !== undefined);
  return useOffline() || refused;
}

/** How many articles a list leaves out while syncing has stopped. */
export function useUnlistedCount(list: keyof typeof noArticles = 'all'): number {
  const held = usePlaylistSizeStore((size) => size[list]);
  const listed = usePlaylistStore(({ all }) => (list === 'all' ? all : all.filter((one) => one.favourite)).length);
  return useSyncStalled() ? Math.max(0, held - listed) : 0;
}
