import type { Gender, Voice } from '@earmark/contract';
import { useState } from 'react';
import { groupVoices } from '../../voices/voiceGroups';

export type VoiceLine =
  { voice: Voice; underAccent: boolean } | { accent: string; count: number; unfolded: boolean; onPress: () => void };

/** A longer list starts with its accents folded, so that the last is a short scroll away. */
const MOST_UNFOLDED = 40;

export function useVoiceLines(voices: Voice[], currentId: string | undefined, gender: Gender | undefined): VoiceLine[] {
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  // Fixed at the opening, so that no row moves away under the finger that chose it.
  const [ownIds] = useState(() => voices.filter(({ id, chosen }) => chosen || id === currentId).map(({ id }) => id));
  const { top, byAccent } = groupVoices(voices, ownIds);

  const linesOf = (group: Voice[], underAccent: boolean): VoiceLine[] =>
    group.filter((voice) => !gender || voice.gender === gender).map((voice) => ({ voice, underAccent }));

  const accents = byAccent.flatMap(({ accent, voices: group }) => {
    const lines = linesOf(group, true);
    const unfolded = toggled[accent] ?? voices.length <= MOST_UNFOLDED;
    const onPress = (): void => setToggled({ ...toggled, [accent]: !unfolded });
    return lines.length > 0 ? [{ accent, count: lines.length, unfolded, onPress }, ...(unfolded ? lines : [])] : [];
  });
  return [...linesOf(top, false), ...accents];
}
