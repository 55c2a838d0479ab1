import { usePlaylistStore, useSubscriptionStore } from '../stores';
import { stopAll } from '../utils/stopAll';

/** Whether the playlist can take another article, as far as the device knows. A deletion counts once Undo is over. */
export function hasRoom(): boolean {
  const { received, cursor } = usePlaylistStore.getState();
  return (
    cursor !== undefined && received.size < (useSubscriptionStore.getState().entitlement?.playlistLimit ?? Infinity)
  );
}

export function onRoomMade(listener: () => void): () => void {
  let hadRoom = hasRoom();
  function review(): void {
    if (hadRoom === hasRoom()) return;
    hadRoom = !hadRoom;
    if (hadRoom) listener();
  }
  return stopAll(usePlaylistStore.subscribe(review), useSubscriptionStore.subscribe(review));
}
