import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'switch';
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Narrower, for a row that is short of room. */
  dense?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  accessibilityLabel = label,
  disabled,
  dense,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const enabledColor = selected ? 'accent' : 'ink';
  const color = disabled ? 'inkFaint' : enabledColor;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'switch' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {({ pressed }) => (
        <View style={[styles.pill, dense && styles.dense, selected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
