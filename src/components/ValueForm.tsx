import { useState } from 'react';

import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { TextField, type TextFieldProps } from './TextField';
import { useExclusiveAction } from './useExclusiveAction';

interface ValueFormProps extends Pick<
  TextFieldProps,
  'label' | 'prefix' | 'suffix' | 'autoFocus' | 'inputMode' | 'maxLength'
> {
  initialText: string;
  parseValue: (text: string) => string | null;
  invalidMessage: string;
  /** Returns the message for a value that parses but cannot be used. */
  validateValue?: (value: string) => string | undefined;
  getHint?: (value: string | null) => string | undefined;
  submitLabel: string;
  /** A rejection is shown in the form, which keeps its text. */
  onSubmit: (value: string) => Promise<unknown>;
}

/** A form of one field, decimal by default, and its button. */
export function ValueForm({
  initialText,
  parseValue,
  invalidMessage,
  validateValue,
  getHint,
  submitLabel,
  onSubmit,
  ...fieldProps
}: ValueFormProps) {
  const [text, setText] = useState(initialText);
  const [isTouched, setIsTouched] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const value = parseValue(text);
  const fieldError = value === null ? invalidMessage : validateValue?.(value);

  const { runAction: submitForm, isRunning } = useExclusiveAction(async () => {
    const isValid = value !== null && fieldError === undefined;
    setIsTouched(!isValid);
    setSubmitError(null);
    if (isValid) await onSubmit(value).catch(setSubmitError);
  });

  return (
    <>
      <TextField
        inputMode="decimal"
        {...fieldProps}
        value={text}
        onChangeText={setText}
        onBlur={() => setIsTouched((wasTouched) => wasTouched || text !== '')}
        onSubmitEditing={submitForm}
        error={isTouched ? fieldError : undefined}
        hint={getHint?.(value)}
        returnKeyType="done"
        // Android selects the text at the first focused layout, which without autoFocus is mid-typing.
        selectTextOnFocus={fieldProps.autoFocus}
      />
      <FailureBanner error={submitError} />
      <Button label={submitLabel} onPress={submitForm} isLoading={isRunning} />
    </>
  );
}
