import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextFieldHandle } from '../../../../components/TextField';
import type { TermId } from '../../../import-guide/articles';
import { useExplainTerm } from '../../../import-guide/components/TermSheetProvider';
import type { Draft } from '../../draft/draft';
import {
  getItemFieldKinds,
  getQuoteFieldKinds,
  isRequiredField,
  type FieldPath,
  type ItemFieldName,
  type QuoteFieldName,
} from '../../draft/draftFields';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { changeItem, getItem } from '../../draft/editDraft';
import { parseField } from '../../draft/fieldKinds';
import { useOnRejection, useSubmission } from '../../draft/SubmissionProvider';
import { NumberField, type NumberFieldProps } from './NumberField';

type LabelProps = Pick<NumberFieldProps, 'hint' | 'placeholder' | 'accessory'> & {
  /** Defaults to the field's own label. */
  label?: string;
  /** The customs term that the label explains. */
  termId?: TermId;
};

type DraftFieldProps = LabelProps &
  FieldPath &
  Pick<NumberFieldProps, 'kind' | 'getText' | 'onChangeText'>;

function DraftField({ name, itemId, label, termId, ...fieldProps }: DraftFieldProps) {
  const { t } = useTranslation('calculator');
  const { getDraft } = useDraftEditor();
  const explainTerm = useExplainTerm();
  const onExplain = useMemo(() => termId && (() => explainTerm(termId)), [termId, explainTerm]);
  const fieldRef = useRef<TextFieldHandle>(null);
  const { rejectedFields } = useSubmission();
  const isThisField = (field: FieldPath) => field.name === name && field.itemId === itemId;

  useOnRejection((field) => {
    // This also runs when the field mounts again, after its text has been corrected.
    if (
      isThisField(field) &&
      parseField(fieldProps.kind, fieldProps.getText(getDraft())) === null
    ) {
      fieldRef.current?.focus();
    }
  });

  return (
    <NumberField
      {...fieldProps}
      ref={fieldRef}
      label={label ?? t(`fields.${name}`)}
      isRequired={isRequiredField(name) && rejectedFields.some(isThisField)}
      onExplain={onExplain}
    />
  );
}

interface QuoteFieldProps extends LabelProps {
  name: QuoteFieldName;
  /** For a field whose text changes other fields too. */
  applyText?: (draft: Draft, text: string) => Draft;
}

/** A number field of the whole quote, subscribed to its own text only. */
export function QuoteField({ name, applyText, ...labelProps }: QuoteFieldProps) {
  const { getDraft, changeDraft } = useDraftEditor();
  const kind = useDraftValue((draft) => getQuoteFieldKinds(draft)[name]);
  return (
    <DraftField
      {...labelProps}
      name={name}
      kind={kind}
      getText={(draft) => draft[name]}
      onChangeText={(text) => changeDraft(applyText?.(getDraft(), text) ?? { [name]: text })}
    />
  );
}

/** A number field of one item, subscribed to its own text only. */
export function ItemField({
  name,
  itemId,
  ...labelProps
}: LabelProps & { name: ItemFieldName; itemId: number }) {
  const { getDraft, changeDraft } = useDraftEditor();
  const kind = useDraftValue((draft) => getItemFieldKinds(draft.inputCurrency)[name]);
  return (
    <DraftField
      {...labelProps}
      name={name}
      itemId={itemId}
      kind={kind}
      getText={(draft) => getItem(draft, itemId)[name]}
      onChangeText={(text) => changeDraft(changeItem(getDraft(), itemId, { [name]: text }))}
    />
  );
}
