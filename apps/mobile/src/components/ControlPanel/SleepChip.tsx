import { useState, type ReactNode } from 'react';
import { sleepMinutesOf } from '../../playback/sleep';
import { usePlaybackStore } from '../../stores';
import { Chip } from '../Chip';
import { SleepSheet } from '../SleepSheet';

export function SleepChip({ withIcon }: { withIcon: boolean }): ReactNode {
  const planned = usePlaybackStore(({ sleep }) => sleep !== null);
  const minutes = usePlaybackStore(sleepMinutesOf);
  const [choosing, setChoosing] = useState(false);
  const plan = minutes ? `${minutes} min` : 'At end';
  return (
    <>
      <Chip
        icon={withIcon ? 'moon' : undefined}
        label={planned ? plan : 'Sleep'}
        accessibilityLabel={`Sleep timer, ${planned ? plan : 'off'}`}
        selected={planned}
        onPress={() => setChoosing(true)}
      />
      <SleepSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
