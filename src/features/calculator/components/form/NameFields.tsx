import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { createContext, use, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { TextButton } from '../../../../components/TextButton';
import { TextField } from '../../../../components/TextField';
import { getCategoryStatus } from '../../../import-guide/categories';
import { suggestCategory } from '../../../import-guide/suggestCategory';
import { useDraftEditor, useDraftValue, useItemField } from '../../draft/DraftProvider';
import { renameItem } from '../../draft/editDraft';
import { MAX_NAME_LENGTH } from '../../quoteInput';

export interface NameSuggestionsProps {
  field: 'productName' | 'supplier';
  text: string;
  onSelect: (name: string) => void;
}

/** The component that offers earlier names under a name field, once that field has had the focus. */
export const NameSuggestionsContext = createContext<{
  Suggestions?: ComponentType<NameSuggestionsProps>;
}>({});

interface NameFieldProps extends Pick<NameSuggestionsProps, 'field' | 'text'> {
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

function NameField({ field, text, onChangeText, autoFocus }: NameFieldProps) {
  const { t } = useTranslation('calculator');
  const { Suggestions } = use(NameSuggestionsContext);
  const [isSuggesting, setIsSuggesting] = useState(false);

  function selectName(name: string): void {
    onChangeText(name);
    setIsSuggesting(false);
  }

  return (
    <Box>
      <TextField
        label={t(`fields.${field}`)}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize={field === 'supplier' ? 'words' : 'sentences'}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        onFocus={() => setIsSuggesting(true)}
      />
      {isSuggesting && Suggestions && (
        <Suggestions field={field} text={text} onSelect={selectName} />
      )}
    </Box>
  );
}

export function SupplierField() {
  const { changeDraft } = useDraftEditor();
  const text = useDraftValue((draft) => draft.supplier);
  return (
    <NameField
      field="supplier"
      text={text}
      onChangeText={(supplier) => changeDraft({ supplier })}
    />
  );
}

/** Offers the name's category only when it carries a warning, which keeps the usual form short. */
export function ProductNameField({ itemId, autoFocus }: { itemId: number; autoFocus?: boolean }) {
  const { t } = useTranslation(['calculator', 'importGuide']);
  const { getDraft, changeDraft } = useDraftEditor();
  const [text] = useItemField(itemId, 'productName');
  const [categoryId, setCategoryId] = useItemField(itemId, 'categoryId');
  const suggestedId = suggestCategory(text);
  const isOffered =
    suggestedId && suggestedId !== categoryId && getCategoryStatus(suggestedId) !== 'unrestricted';

  return (
    <Box gap="s">
      <NameField
        field="productName"
        text={text}
        onChangeText={(productName) => changeDraft(renameItem(getDraft(), itemId, productName))}
        autoFocus={autoFocus}
      />
      {isOffered && (
        <TextButton
          icon={ShieldAlert}
          color="warning"
          label={t('items.suggestCategory', {
            category: t(`importGuide:categories.${suggestedId}`),
          })}
          onPress={() => setCategoryId(suggestedId)}
        />
      )}
    </Box>
  );
}
