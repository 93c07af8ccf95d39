import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldInput } from '../../../../components/FieldInput';
import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { CURRENCY_SYMBOLS, MAX_DECIMAL_LENGTH } from '../../../../lib/money';
import type { Draft } from '../../draft/draft';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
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
  /** Returns the field's text, which need not be part of the draft. */
  getText: (draft: Draft) => string;
  onChangeText: (text: string) => void;
  /** Shows an error while the field is blank. */
  isRequired?: boolean;
}

function SubscribedInput({ getText }: Pick<NumberFieldProps, 'getText'>) {
  return <FieldInput value={useDraftValue(getText)} />;
}

/** A field that shows, on blur, how its text was read or why it is invalid. */
export function NumberField({
  kind,
  getText,
  onChangeText,
  isRequired = false,
  ...fieldProps
}: NumberFieldProps) {
  const { t } = useTranslation('calculator');
  const { getDraft } = useDraftEditor();
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const error = useDraftValue((draft) => {
    const text = getText(draft);
    const isTyping = textAtFocus !== null && textAtFocus !== text;
    if (isTyping) {
      return null;
    }
    return isRequired && isBlankText(text) ? 'required' : getFieldError(kind, text);
  });

  function normalizeText(): void {
    setTextAtFocus(null);
    const typedText = getText(getDraft());
    const parsedValue = parseField(kind, typedText);
    const text = parsedValue === null ? typedText : formatFieldValue(kind, parsedValue);
    if (text !== typedText) {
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
      error={error ? t(`errors.${error}`) : undefined}
      input={<SubscribedInput getText={getText} />}
      onChangeText={onChangeText}
      onFocus={() => setTextAtFocus(getText(getDraft()))}
      onBlur={normalizeText}
    />
  );
}
