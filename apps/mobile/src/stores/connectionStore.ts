import { create } from 'zustand';

interface Connection {
  /** True from a lost network or an unanswered call until the server next answers. */
  offline: boolean;
  onWifi: boolean;
}

export const useConnectionStore = create<Connection>(() => ({ offline: false, onWifi: false }));

export function useOffline(): boolean {
  return useConnectionStore((connection) => connection.offline);
}

export function isOffline(): boolean {
  return useConnectionStore.getState().offline;
}

export function setOffline(offline: boolean): void {
  if (offline !== isOffline()) useConnectionStore.setState({ offline });
}

export function onReconnect(listener: () => void): () => void {
  return useConnectionStore.subscribe(({ offline }, before) => before.offline && !offline && listener());
}
