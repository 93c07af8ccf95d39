import { useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { fonts } from '../theme/theme';
import { FieldFrame, type FieldDecorations } from './FieldFrame';
import { layoutBoundary } from './layoutBoundary';
import { SlotContext } from './Slot';
import { ThemedTextInput, type TextInputHandle } from './ThemedTextInput';

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldDecorations {
  ref?: Ref<TextFieldHandle>;
}

function useNextKeyProps(): TextInputProps {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      // The iOS number pads have no return key: this labels the button above them.
      inputAccessoryViewButtonLabel: t('next'),
    }),
    [t],
  );
}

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
  const nextKeyProps = useNextKeyProps();
  const inputRef = useRef<TextInputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = useCallback(() => inputRef.current?.focus(), []);
  useImperativeHandle(ref, () => ({ focus }), [focus]);

  const { multiline, readOnly, returnKeyType, value } = inputProps;
  const input = (
    <ThemedTextInput
      ref={inputRef}
      aria-label={label}
      accessibilityHint={error ?? hint}
      {...(!multiline && !returnKeyType && nextKeyProps)}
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
          ? styles.multiline
          : [layoutBoundary, styles.singleLine, value !== '' && styles.filled]
      }
    />
  );

  return (
    <SlotContext value={input}>
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
        prefix={prefix}
        suffix={suffix}
        accessory={accessory}
        onExplain={onExplain}
        isFocused={isFocused}
        isMultiline={multiline}
        isReadOnly={readOnly}
        onPress={focus}
      />
    </SlotContext>
  );
}

const styles = StyleSheet.create({
  // Android's font padding would make the text taller than its line, and so scrollable.
  singleLine: { includeFontPadding: false },
  filled: { fontFamily: fonts.semiBold },
  multiline: { paddingTop: 2, textAlignVertical: 'top' },
});
