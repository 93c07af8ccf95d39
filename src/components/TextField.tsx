import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldFrame, type FieldDecorations } from './FieldFrame';
import { FieldInput, FieldInputContext } from './FieldInput';
import type { TextInputHandle, ThemedTextInputProps } from './ThemedTextInput';

const DEFAULT_INPUT = <FieldInput />;

export interface TextFieldHandle {
  focus(): void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldDecorations {
  /** A FieldInput that subscribes to its own value, so that typing does not render the field. */
  input?: ReactNode;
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
  input = DEFAULT_INPUT,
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

  const { multiline, readOnly, returnKeyType } = inputProps;
  const fieldInputProps: ThemedTextInputProps = {
    ref: inputRef,
    'aria-label': label,
    accessibilityHint: error ?? hint,
    ...(!multiline && !returnKeyType && nextKeyProps),
    ...inputProps,
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <FieldInputContext value={fieldInputProps}>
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
      >
        {input}
      </FieldFrame>
    </FieldInputContext>
  );
}
