import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, type TextInput, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ThemedInput, type ThemedInputProps } from '../ThemedInput';
import { useStyles } from './TextField.styles';

type TextFieldProps = Omit<ThemedInputProps, 'ref' | 'style'> & {
  label: string;
  /** Stands inside the field, and makes the label its placeholder. */
  icon?: IconName;
  error?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
};

// Android opens no keyboard for a field that is focused before its sheet's window is.
const ANDROID_FOCUS_DELAY_MS = 300;

export function TextField({
  label,
  icon,
  error,
  trailing,
  autoFocus,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const focusesLate = autoFocus && Platform.OS === 'android';

  useEffect(() => {
    if (!focusesLate) return undefined;
    const timer = setTimeout(() => field.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!icon && (
        <AppText variant="label" color="inkSoft" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, icon && styles.withIcon, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="inkFaint" />}
        <ThemedInput
          placeholder={icon && label}
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...input}
          ref={field}
          autoFocus={autoFocus && !focusesLate}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert" size={18} color="critical" />
          <AppText variant="supporting" color="critical" role="alert" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
