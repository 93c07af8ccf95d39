import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '../../../components/Box';
import { NumericText } from '../../../components/NumericText';
import { ThemedTextInput } from '../../../components/ThemedTextInput';
import { CODE_LENGTH } from '../signInCode';

interface CodeInputProps {
  digits: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** Six boxes under one invisible input, so that pasting, autofill and screen readers work. */
export function CodeInput({ digits, hasError, onChangeText }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(digits.length, CODE_LENGTH - 1) : null;

  function renderDigit(index: number) {
    const validBorderColor = index === activeIndex ? 'primary' : 'border';
    return (
      <Box
        key={index}
        flex={1}
        minHeight={58}
        alignItems="center"
        justifyContent="center"
        borderRadius="field"
        borderWidth={index === activeIndex ? 2 : 1}
        borderColor={hasError ? 'negative' : validBorderColor}
        backgroundColor="surface"
      >
        <NumericText variant="amount">{digits[index]}</NumericText>
      </Box>
    );
  }

  return (
    <Box>
      <Box aria-hidden flexDirection="row" gap="s">
        {Array.from({ length: CODE_LENGTH }, (_, index) => renderDigit(index))}
      </Box>
      <ThemedTextInput
        aria-label={t('code.label')}
        value={digits}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
