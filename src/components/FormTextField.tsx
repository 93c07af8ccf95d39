import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Returns the text to show after a blur, or null to keep it as typed. */
  formatText?: (text: string) => string | null;
}

/** A TextField bound to a field of react-hook-form. The form's error precedes the error prop. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  function handleBlur(): void {
    const formattedText = formatText?.(value) ?? value;
    if (formattedText !== value) onChange(formattedText);
    onBlur();
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
