import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { TextButton } from '../../../../components/TextButton';
import type { DraftItem } from '../../draft/draft';
import { useDraftValue } from '../../draft/DraftProvider';
import { ItemEditor } from './ItemEditor';
import { ItemRow } from './ItemRow';

/** Keeps the rest of the form within reach under a long order. */
const COLLAPSED_ROW_COUNT = 6;

interface ItemListProps {
  expandedItemId: number | null;
  onExpand: (itemId: number | null) => void;
}

/**
 * Lists the last items, where new ones are added, and the earlier ones on request. The rows and the
 * editor are memoized, so a keystroke in one item renders none of them.
 */
export function ItemList({ expandedItemId, onExpand }: ItemListProps) {
  const { t } = useTranslation('calculator');
  const items = useDraftValue((draft) => draft.items);
  const currency = useDraftValue((draft) => draft.inputCurrency);
  const [showsAll, setShowsAll] = useState(false);
  const earlierCount = items.length - COLLAPSED_ROW_COUNT;

  function renderItem(item: DraftItem, index: number) {
    if (item.id === expandedItemId) {
      return <ItemEditor key={item.id} itemId={item.id} index={index} onExpand={onExpand} />;
    }
    return showsAll || index >= earlierCount ? (
      <ItemRow key={item.id} item={item} currency={currency} index={index} onExpand={onExpand} />
    ) : null;
  }

  return (
    <Box gap="s">
      {earlierCount > 0 && (
        <TextButton
          label={
            showsAll ? t('items.hideEarlier') : t('items.showEarlier', { count: earlierCount })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {items.map(renderItem)}
    </Box>
  );
}
