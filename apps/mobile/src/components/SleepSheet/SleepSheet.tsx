import type { ReactNode } from 'react';
import { planSleep, sleepChoiceOf, type SleepChoice } from '../../playback/sleep';
import { usePlaybackStore } from '../../stores';
import { ChoiceSheet } from '../ChoiceSheet';

const choices: { choice: SleepChoice; label: string }[] = [
  { choice: 'off', label: 'Off' },
  ...[5, 15, 30, 45, 60].map((minutes) => ({ choice: minutes, label: `${minutes} minutes` })),
  { choice: 'articleEnd', label: 'End of this article' },
];

export function SleepSheet(sheet: { visible: boolean; onClose: () => void }): ReactNode {
  const chosen = usePlaybackStore(sleepChoiceOf);
  return <ChoiceSheet {...sheet} title="Sleep timer" choices={choices} chosen={chosen} onChoose={planSleep} />;
}
