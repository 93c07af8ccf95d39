import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { CardHeading } from '../../../components/Heading';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { getItemName } from '../../calculator/itemText';
import type { Quote } from '../../quotes/quote';
import { findListedProducts, listQuoteItemValues, type QuoteItemValues } from '../quoteItems';
import { useListProductCostsQuery } from '../storefrontQueries';
import { useStorefront } from '../useStorefront';
import type { ProductTarget } from './product-editor/ProductEditor';

const COLLAPSED_ITEM_COUNT = 3;

interface SellInStoreCardProps {
  quote: Quote;
  onOpenEditor: (target: ProductTarget) => void;
  onOpenStore: () => void;
}

/** Offers each item of a saved quote as a new product, or opens the product that it became. */
export function SellInStoreCard({ quote, onOpenEditor, onOpenStore }: SellInStoreCardProps) {
  const { t } = useTranslation('storefront');
  const { t: translateCalculator } = useTranslation('calculator');
  const { storefront } = useStorefront();
  const { data: costs } = useListProductCostsQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(() => listQuoteItemValues(quote), [quote]);
  const listedProducts = findListedProducts(items, storefront?.products ?? [], costs ?? {});
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  function renderItem(item: QuoteItemValues, index: number) {
    const product = listedProducts[index];
    return (
      <ListRow
        key={index}
        icon={product ? Check : Tag}
        tone={product ? 'positive' : 'warning'}
        title={getItemName(translateCalculator, { productName: item.name }, index)}
        subtitle={t(product ? 'sell.listed' : 'sell.action')}
        onPress={() => onOpenEditor(product ? { productId: product.id } : { quoteItem: item })}
      />
    );
  }

  return (
    <ListCard>
      <Box paddingVertical="m">
        <CardHeading
          title={t('sell.title')}
          accessory={storefront && <TextButton label={t('sell.openStore')} onPress={onOpenStore} />}
        />
      </Box>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <ListRow
          title={t('sell.showAll', { itemCount: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
