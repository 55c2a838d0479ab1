import { useEffect, useState, type ReactNode } from 'react';
import { pause, play } from '../../playback/listening';
import { awaitsSound, usePlaybackStore } from '../../stores';
import { IconButton } from '../IconButton';

// Every seek is a short wait, which should not flash a spinner.
const PATIENCE_MS = 400;

export function PlayButton({ size }: { size: number }): ReactNode {
  const wantsSound = usePlaybackStore((playback) => playback.wantsSound);
  const waiting = usePlaybackStore(awaitsSound);
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setOverdue(waiting), waiting ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [waiting]);

  return (
    <IconButton
      variant="filled"
      size={size}
      icon={wantsSound ? 'pause' : 'play'}
      label={wantsSound ? 'Pause' : 'Play'}
      busy={waiting && overdue}
      onPress={wantsSound ? pause : play}
    />
  );
}
