import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { createBlankItem } from '../../draft/createDraft';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { getNextItemId, getOnlyItemId, insertItem } from '../../draft/editDraft';
import { useOnRejection } from '../../draft/SubmissionProvider';
import { MAX_ITEM_COUNT } from '../../quoteInput';
import { FobGauge } from './FobGauge';
import { QuantityAndPriceFields } from './ItemFields';
import { ItemList } from './ItemList';
import { ProductNameField, SupplierField } from './NameFields';

export function ProductsCard() {
  const { t } = useTranslation('calculator');
  const { getDraft, changeDraft } = useDraftEditor();
  const itemCount = useDraftValue((draft) => draft.items.length);
  const onlyItemId = useDraftValue(getOnlyItemId);
  const [expandedItemId, setExpandedItemId] = useState<number | null>(null);
  useOnRejection((field) => setExpandedItemId(field.itemId ?? expandedItemId));

  function addItem(): void {
    const item = createBlankItem(getNextItemId(getDraft()));
    changeDraft(insertItem(getDraft(), item));
    setExpandedItemId(item.id);
  }

  if (onlyItemId !== null) {
    return (
      <Card>
        <CardHeading
          title={t('items.headingOne')}
          accessory={<TextButton icon={Plus} label={t('items.add')} onPress={addItem} />}
        />
        <ProductNameField itemId={onlyItemId} />
        <SupplierField />
        <QuantityAndPriceFields itemId={onlyItemId} />
        <FobGauge />
      </Card>
    );
  }

  return (
    <Card>
      <CardHeading title={t('items.headingMany', { itemCount })} />
      <SupplierField />
      <ItemList expandedItemId={expandedItemId} onExpand={setExpandedItemId} />
      {itemCount < MAX_ITEM_COUNT ? (
        <Button variant="tonal" size="small" icon={Plus} label={t('items.add')} onPress={addItem} />
      ) : (
        <Text variant="caption">{t('items.limit', { limit: MAX_ITEM_COUNT })}</Text>
      )}
      <FobGauge />
    </Card>
  );
}
