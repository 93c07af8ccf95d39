import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../../components/FieldRow';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { CURRENCIES, CURRENCY_SYMBOLS } from '../../../../lib/money';
import { CategoryPicker } from '../../../import-guide/components/CategoryPicker';
import { useDraftEditor, useDraftValue, useItemField } from '../../draft/DraftProvider';
import { ItemField } from './DraftFields';

function CurrencySelector() {
  const { t } = useTranslation('calculator');
  const { changeDraft } = useDraftEditor();
  const value = useDraftValue((draft) => draft.inputCurrency);
  const segments = CURRENCIES.map((currency) => ({
    value: currency,
    label: CURRENCY_SYMBOLS[currency],
    accessibilityLabel: t(`currency.${currency}`),
  }));
  return (
    <SegmentedControl
      size="compact"
      label={t('currency.label')}
      segments={segments}
      value={value}
      onChange={(inputCurrency) => changeDraft({ inputCurrency })}
    />
  );
}

export function QuantityAndPriceFields({ itemId }: { itemId: number }) {
  return (
    <FieldRow minWidths={[88, 180]}>
      <ItemField itemId={itemId} name="quantity" />
      <ItemField itemId={itemId} name="unitPrice" accessory={<CurrencySelector />} />
    </FieldRow>
  );
}

export function CategoryField({ itemId }: { itemId: number }) {
  const [productName] = useItemField(itemId, 'productName');
  const [categoryId, setCategoryId] = useItemField(itemId, 'categoryId');
  return <CategoryPicker productName={productName} value={categoryId} onChange={setCategoryId} />;
}
