import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorName, TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { useStyles } from './IconButton.styles';

const iconColors = { plain: 'ink', tinted: 'accent', filled: 'inkInverse' } as const;

interface IconButtonProps {
  icon: IconName;
  /** What pressing does, for screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  selected?: boolean;
  /** Shows a spinner. The button still works, so that the wait can be called off. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = TOUCH_SIZE,
  iconSize = size / 2,
  color,
  selected,
  busy,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const paint = disabled ? 'outline' : (color ?? (selected ? 'accent' : iconColors[variant]));
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.disc,
        styles[variant],
        { width: size, height: size },
        (variant === 'plain' ? pressed : disabled) && styles.sunken,
        pressed && styles.pressed,
        style,
      ]}
    >
      {busy ? <Spinner color={paint} /> : <Icon name={icon} size={iconSize} color={paint} />}
    </Pressable>
  );
}
