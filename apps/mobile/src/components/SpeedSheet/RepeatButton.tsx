import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import { useStyles } from './SpeedSheet.styles';

const HOLD_MS = 350;
const REPEAT_MS = 60;

interface RepeatButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  /** At the end of its range. It keeps its focus and the finger on it, which a disabled button would lose. */
  spent: boolean;
  onStep: () => void;
}

/** Steps once for a tap, and keeps stepping while held. */
export function RepeatButton({ icon, label, spent, onStep }: RepeatButtonProps): ReactNode {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={HOLD_MS}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={({ pressed }) => [styles.step, pressed && styles.pressed]}
    >
      <Icon name={icon} color={spent ? 'outline' : 'ink'} />
    </Pressable>
  );
}
