import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ThemedInput, type ThemedInputProps } from '../ThemedInput';
import { useStyles } from './TextField.styles';

type TextFieldProps = ThemedInputProps & {
  label: string;
  error?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
};

export function TextField({ label, error, trailing, onFocus, onBlur, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="inkSoft" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <ThemedInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...input}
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
