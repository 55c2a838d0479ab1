import { create } from 'zustand';

/** Sheets and dialogs take turns, because iOS refuses to present one beside another. The first in line shows. */
export const useOverlays = create<{ line: string[] }>(() => ({ line: [] }));

/** Returns the function that leaves the line. */
export function joinOverlayLine(id: string): () => void {
  useOverlays.setState(({ line }) => ({ line: [...line, id] }));
  return () => useOverlays.setState(({ line }) => ({ line: line.filter((other) => other !== id) }));
}
