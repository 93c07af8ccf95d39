import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { fonts, useTheme } from '../theme/theme';
import { Box } from './Box';
import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { ThemedTextInput, type TextInputHandle } from './ThemedTextInput';
import { Touchable } from './Touchable';

/** Extends upward, so that a tap on the value below still focuses the input. */
const EXPLAIN_HIT_SLOP = { top: 18, bottom: 2, left: 10, right: 10 };
const MULTILINE_MIN_HEIGHT = 72;

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** Fixed text at the end of the line, such as a unit. */
  suffix?: string;
  /** A control inside the field, after the value. */
  accessory?: ReactNode;
  /** Adds a button beside the label that explains the term. */
  onExplain?: () => void;
  ref?: Ref<TextFieldHandle>;
}

function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

/** Memoized to keep the label and its icon out of each keystroke's render. */
const FieldLabel = memo(function FieldLabel({
  label,
  onExplain,
}: Pick<TextFieldProps, 'label' | 'onExplain'>) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Text variant="caption" flexShrink={1} aria-hidden>
        {label}
      </Text>
      {onExplain && (
        <Touchable
          label={t('explainTerm', { term: label })}
          onPress={onExplain}
          hitSlop={EXPLAIN_HIT_SLOP}
          style={styles.explainButton}
        >
          <Icon icon={Info} color="textMuted" size={14} />
        </Touchable>
      )}
    </Box>
  );
});

/** A labeled input whose return key moves to the next field. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  accessory,
  onExplain,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const inputRef = useRef<TextInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);

  const { multiline, value, returnKeyType } = inputProps;
  const validBorderColor = isFocused ? 'primary' : 'border';
  const ringColor = error ? colors.negativeMuted : colors.primaryMuted;
  const focusRing = useMemo(() => ({ boxShadow: `0 0 0 3px ${ringColor}` }), [ringColor]);

  return (
    <Box gap="xs">
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        paddingRight="m"
        borderWidth={1}
        borderRadius="field"
        borderColor={error ? 'negative' : validBorderColor}
        backgroundColor={inputProps.readOnly ? 'surfaceMuted' : 'surface'}
        style={isFocused && focusRing}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={focus} style={styles.body}>
          <FieldLabel label={label} onExplain={onExplain} />
          <Box flexDirection="row" alignItems="center" gap="xs">
            {prefix !== undefined && <Text style={styles.value}>{prefix}</Text>}
            <ThemedTextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? hint}
              {...(!multiline &&
                !returnKeyType && {
                  returnKeyType: 'next',
                  submitBehavior: 'submit',
                  onSubmitEditing: focusNextField,
                  // The iOS number pads have no return key: this labels the button above them.
                  inputAccessoryViewButtonLabel: t('next'),
                })}
              {...inputProps}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={
                multiline
                  ? [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }]
                  : [styles.singleLine, value !== '' && styles.value]
              }
            />
            {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
          </Box>
        </Pressable>
        {accessory ?? (error ? <Icon icon={CircleAlert} color="negative" /> : null)}
      </Box>
      {error ? (
        <Text variant="caption" color="negative" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: 54, justifyContent: 'center', paddingLeft: 12, paddingVertical: 7 },
  // 24 pt, WCAG's minimum without hitSlop, in the space of its 14 pt icon.
  explainButton: {
    padding: 5,
    paddingTop: 8,
    paddingBottom: 2,
    margin: -5,
    marginTop: -8,
    marginBottom: -2,
  },
  value: { fontFamily: fonts.semiBold, fontSize: 16 },
  singleLine: { minHeight: 22 },
  multiline: { paddingTop: 2, textAlignVertical: 'top' },
});
