import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import { useTheme } from '../../theme';

export type ThemedInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A bare input whose text, caret, selection and keyboard follow the theme. */
export function ThemedInput({ style, ...rest }: ThemedInputProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.inkFaint}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // Android paints the selection in this very colour, while iOS thins it and also uses it for the caret.
      selectionColor={Platform.OS === 'android' ? colors.outline : colors.accent}
      {...rest}
      style={[{ color: colors.ink }, style]}
    />
  );
}
