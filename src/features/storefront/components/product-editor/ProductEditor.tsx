import PackageX from 'lucide-react-native/icons/package-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/EmptyState';
import { Screen } from '../../../../components/Screen';
import type { Product } from '../../../../services/StorefrontApi';
import { MAX_PRODUCT_COUNT } from '../../product';
import { NEW_PRODUCT_VALUES, toProductFormValues } from '../../productForm';
import type { QuoteItemValues } from '../../quoteItems';
import { useListProductCostsQuery } from '../../storefrontQueries';
import { PendingScreen } from '../PendingScreen';
import { ProductForm } from './ProductForm';

/** An existing product, a new one from a quote's item or, with neither, a blank one. */
export interface ProductTarget {
  productId?: string;
  quoteItem?: QuoteItemValues;
}

interface ProductEditorProps extends ProductTarget {
  products: Product[];
  onStartCalculation: () => void;
  onBack: () => void;
}

export function ProductEditor({
  productId,
  quoteItem,
  products,
  onStartCalculation,
  onBack,
}: ProductEditorProps) {
  const { t } = useTranslation(['storefront', 'failures', 'common']);
  const { data: costs, error, refetch } = useListProductCostsQuery();
  // The form must stay open when a save, a deletion or a refresh changes the list.
  const [initialProducts] = useState(products);
  const product = initialProducts.find(({ id }) => id === productId);

  if (!costs) return <PendingScreen error={error} onRetry={refetch} />;
  if (product) {
    return (
      <ProductForm
        product={product}
        isDeleted={!products.some(({ id }) => id === productId)}
        initialValues={toProductFormValues(product, costs[product.id])}
        onStartCalculation={onStartCalculation}
      />
    );
  }
  if (productId || initialProducts.length >= MAX_PRODUCT_COUNT) {
    return (
      <Screen>
        <EmptyState
          icons={[StoreIcon, PackageX]}
          title={t(productId ? 'editor.missing' : 'editor.storeFull')}
          message={t(`failures:codes.${productId ? 'not_found' : 'product_limit_reached'}`)}
          action={{ label: t('common:back'), onPress: onBack }}
        />
      </Screen>
    );
  }
  return (
    <ProductForm
      initialValues={{ ...NEW_PRODUCT_VALUES, ...quoteItem }}
      onStartCalculation={onStartCalculation}
    />
  );
}
