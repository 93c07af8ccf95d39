import type { ComponentRef, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, useTheme } from '../theme/theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** A bare TextInput with the theme's font and colors, which inputs do not inherit. */
export function ThemedTextInput({ style, ...props }: ThemedTextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, width: 0, padding: 0, fontFamily: fonts.regular, fontSize: 16 },
});
