import { create } from 'zustand';

/** Sheets and dialogs take turns, because iOS refuses to present one beside another. The first in line shows. */
export const useOverlayStore = create<{ line: string[] }>(() => ({ line: [] }));

/** Returns the function that leaves the line. */
export function joinOverlayLine(id: string): () => void {
  useOverlayStore.setState(({ line }) => ({ line: [...line, id] }));
  return () => useOverlayStore.setState(({ line }) => ({ line: line.filter((other) => other !== id) }));
}
