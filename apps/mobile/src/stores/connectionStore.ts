import { create } from 'zustand';

interface Connection {
  /** True from a lost network or an unanswered call until the server next answers. */
  offline: boolean;
  changedAt: number;
  onWifi: boolean;
}

export const useConnectionStore = create<Connection>(() => ({ offline: false, changedAt: 0, onWifi: false }));

export function useOffline(): boolean {
  return useConnectionStore((connection) => connection.offline);
}

export function isOffline(): boolean {
  return useConnectionStore.getState().offline;
}

export function offlineForMs(): number {
  return isOffline() ? Date.now() - useConnectionStore.getState().changedAt : 0;
}

export function setOffline(offline: boolean): void {
  if (offline !== isOffline()) useConnectionStore.setState({ offline, changedAt: Date.now() });
}

export function onReconnect(listener: () => void): () => void {
  return useConnectionStore.subscribe(({ offline }, before) => before.offline && !offline && listener());
}
