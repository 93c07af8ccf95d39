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

/** Lists the last items, where new ones are added, and the earlier ones on request. */
export function ItemList({ expandedItemId, onExpand }: ItemListProps) {
  const { t } = useTranslation('calculator');
  // The expanded item is selected as its id, so that typing in it does not render the list.
  const items = useDraftValue((draft) =>
    draft.items.map((item) => (item.id === expandedItemId ? item.id : item)),
  );
  const currency = useDraftValue((draft) => draft.inputCurrency);
  const [showsAll, setShowsAll] = useState(false);
  const earlierCount = items.length - COLLAPSED_ROW_COUNT;

  function renderItem(item: DraftItem | DraftItem['id'], index: number) {
    if (typeof item === 'number') {
      return <ItemEditor key={item} itemId={item} index={index} onExpand={onExpand} />;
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
