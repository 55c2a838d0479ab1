import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { useStyles } from './Button.styles';

const labelColors = {
  filled: 'inkInverse',
  danger: 'inkInverse',
  tinted: 'accent',
  outlined: 'ink',
  plain: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = disabled ? 'inkFaint' : labelColors[variant];
  const iconSize = size === 'small' ? 16 : 20;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.touchArea, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            styles[size],
            pressed && [styles.sunken, styles.pressed],
            styles[variant],
            disabled && variant !== 'plain' && styles.sunken,
          ]}
        >
          {busy ? (
            <Spinner size={iconSize} color={color} />
          ) : (
            icon && <Icon name={icon} size={iconSize} color={color} />
          )}
          <AppText variant={size === 'small' ? 'label' : 'button'} color={color} centred style={styles.label}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
