import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { FieldRow } from '../../../../components/FieldRow';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useToast } from '../../../../components/Toast';
import { useDraftEditor } from '../../draft/DraftProvider';
import { getItem, insertItem, removeItem } from '../../draft/editDraft';
import { isFilledItem } from '../../draft/parseDraft';
import { ItemField } from './DraftFields';
import { CategoryField, QuantityAndPriceFields } from './ItemFields';
import { ProductNameField } from './NameFields';

interface ItemEditorProps {
  itemId: number;
  index: number;
  /** Called with null to collapse the item. */
  onExpand: (itemId: null) => void;
}

/** The expanded item of a quote that has several. */
export const ItemEditor = memo(function ItemEditor({ itemId, index, onExpand }: ItemEditorProps) {
  const { t } = useTranslation(['calculator', 'common']);
  const showToast = useToast();
  const { getDraft, changeDraft } = useDraftEditor();
  const [isNewItem] = useState(() => !isFilledItem(getItem(getDraft(), itemId)));

  function removeWithUndo(): void {
    const item = getItem(getDraft(), itemId);
    changeDraft(removeItem(getDraft(), itemId));
    showToast({
      message: t('items.removed'),
      action: {
        label: t('common:undo'),
        onPress: () => changeDraft(insertItem(getDraft(), item, index)),
      },
    });
  }

  return (
    <Box paddingHorizontal="s" borderRadius="field" backgroundColor="background">
      <Box flexDirection="row" alignItems="center" paddingLeft="xs" paddingVertical="xxs">
        <Text variant="label" color="primary" flex={1}>
          {t('items.numbered', { number: index + 1 })}
        </Text>
        <IconButton
          icon={Trash2}
          color="textMuted"
          label={t('items.remove')}
          onPress={removeWithUndo}
        />
        <IconButton
          icon={ChevronUp}
          color="textMuted"
          label={t('items.collapse')}
          onPress={() => onExpand(null)}
        />
      </Box>
      <Box gap="m">
        <ProductNameField itemId={itemId} autoFocus={isNewItem} />
        <QuantityAndPriceFields itemId={itemId} />
        <FieldRow>
          <ItemField itemId={itemId} name="salePricePen" />
          <ItemField itemId={itemId} name="unitWeightKg" />
        </FieldRow>
      </Box>
      <CategoryField itemId={itemId} />
    </Box>
  );
});
