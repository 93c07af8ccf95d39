import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { CURRENCY_SYMBOLS, MAX_DECIMAL_LENGTH } from '../../../../lib/money';
import {
  formatFieldValue,
  getFieldError,
  isBlankText,
  parseField,
  type FieldKind,
} from '../../draft/fieldKinds';

const PROPS_BY_KIND: Record<FieldKind, Partial<TextFieldProps>> = {
  USD: { prefix: CURRENCY_SYMBOLS.USD, placeholder: '0.00' },
  PEN: { prefix: CURRENCY_SYMBOLS.PEN, placeholder: '0.00' },
  integer: { keyboardType: 'number-pad', placeholder: '0' },
  percent: { suffix: '%', placeholder: '0' },
  adValorem: { suffix: '%' },
  exchangeRate: { prefix: CURRENCY_SYMBOLS.PEN },
  weight: { suffix: 'kg' },
  length: { suffix: 'cm' },
};

/** An accessory is a unit selector, which already shows the unit. */
const NO_UNIT_PROPS = { prefix: undefined, suffix: undefined };

export interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'accessory' | 'onExplain' | 'ref'
> {
  kind: FieldKind;
  value: string;
  onChangeText: (text: string) => void;
  /** Shows an error while the field is blank. */
  isRequired?: boolean;
}

/** A field that shows, on blur, how its text was read or why it is invalid. */
export function NumberField({
  kind,
  value,
  onChangeText,
  isRequired = false,
  ...fieldProps
}: NumberFieldProps) {
  const { t } = useTranslation('calculator');
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const isTyping = textAtFocus !== null && textAtFocus !== value;

  function getErrorMessage(): string | undefined {
    const error = isRequired && isBlankText(value) ? 'required' : getFieldError(kind, value);
    return error ? t(`errors.${error}`) : undefined;
  }

  function normalizeText(): void {
    setTextAtFocus(null);
    const parsedValue = parseField(kind, value);
    const text = parsedValue === null ? value : formatFieldValue(kind, parsedValue);
    if (text !== value) {
      onChangeText(text);
    }
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      autoCorrect={false}
      maxLength={MAX_DECIMAL_LENGTH}
      {...PROPS_BY_KIND[kind]}
      {...(fieldProps.accessory ? NO_UNIT_PROPS : undefined)}
      {...fieldProps}
      // An empty accessory keeps the error icon from taking the width of a narrow field.
      accessory={fieldProps.accessory ?? false}
      value={value}
      error={isTyping ? undefined : getErrorMessage()}
      onChangeText={onChangeText}
      onFocus={() => setTextAtFocus(value)}
      onBlur={normalizeText}
    />
  );
}
