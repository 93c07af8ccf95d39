import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '../theme/theme';
import { layoutBoundary } from './layoutBoundary';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

/** Carries a TextField's input props past its memoized frame, which a keystroke does not render. */
export const FieldInputContext = createContext<ThemedTextInputProps>({});

/** The input of the enclosing TextField. `value` replaces that field's own. */
export function FieldInput({ value }: { value?: string }) {
  const props = use(FieldInputContext);
  const text = value ?? props.value;
  const style = props.multiline
    ? styles.multiline
    : [layoutBoundary, styles.singleLine, text !== '' && styles.filled];
  return <ThemedTextInput {...props} value={text} style={style} />;
}

const styles = StyleSheet.create({
  // Android's font padding would make the text taller than its line, and so scrollable.
  singleLine: { includeFontPadding: false },
  filled: { fontFamily: fonts.semiBold },
  multiline: { paddingTop: 2, textAlignVertical: 'top' },
});
