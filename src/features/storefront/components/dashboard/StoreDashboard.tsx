import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { CardHeading, SectionHeading } from '../../../../components/Heading';
import { SearchField } from '../../../../components/SearchField';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { useListContentStyle } from '../../../../components/useListContentStyle';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import type { Product } from '../../../../services/StorefrontApi';
import { searchProducts } from '../../product';
import type { Storefront } from '../../store';
import { useListProductCostsQuery } from '../../storefrontQueries';
import { ConnectionBanner } from './ConnectionBanner';
import { FirstProductCard } from './FirstProductCard';
import { ProductRow } from './ProductRow';
import { PublishingCard } from './PublishingCard';
import { StoreHero } from './StoreHero';

const MIN_SEARCHABLE_COUNT = 6;

interface StoreDashboardProps {
  storefront: Storefront;
  refreshError: unknown;
  onRefresh: () => Promise<unknown>;
  onAddProduct: () => void;
  /** Memoize it, or every row renders again at each change. */
  onOpenProduct: (productId: string) => void;
}

export function StoreDashboard({
  storefront: { store, products },
  refreshError,
  onRefresh,
  onAddProduct,
  onOpenProduct,
}: StoreDashboardProps) {
  const { t } = useTranslation(['storefront', 'common']);
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Product>>(null);
  const { data: costs } = useListProductCostsQuery();
  // The search is null until its field is focused, and again after Cancel.
  const [search, setSearch] = useState<string | null>(null);
  const matches = useMemo(() => searchProducts(products, search ?? ''), [products, search]);
  const isSearching = search !== null;

  function changeSearch(text: string): void {
    setSearch(text);
    listRef.current?.scrollToTop();
  }

  function startSearch(): void {
    if (!isSearching) changeSearch('');
  }

  function cancelSearch(): void {
    Keyboard.dismiss();
    setSearch(null);
  }

  const headingAction = isSearching ? (
    <TextButton label={t('common:cancel')} onPress={cancelSearch} />
  ) : (
    <TextButton icon={Plus} label={t('products.add')} onPress={onAddProduct} />
  );

  const header = (
    <Box gap="m" paddingTop="xs" paddingBottom="m">
      <ConnectionBanner error={refreshError} onRetry={onRefresh} />
      {/* Without these cards, the search field and its matches fit above the keyboard. */}
      {!isSearching && (
        <>
          <StoreHero store={store} />
          <PublishingCard store={store} />
        </>
      )}
      <SectionHeading title={t('products.title')} accessory={headingAction} />
      {(isSearching || products.length >= MIN_SEARCHABLE_COUNT) && (
        <SearchField
          label={t('products.search')}
          value={search ?? ''}
          onChangeText={changeSearch}
          onFocus={startSearch}
        />
      )}
    </Box>
  );

  // The illustration of an EmptyState would push its message under the keyboard.
  const emptyState = isSearching ? (
    <Card gap="xs">
      <CardHeading title={t('products.noMatchTitle')} />
      <Text color="textMuted">{t('products.noMatchMessage')}</Text>
    </Card>
  ) : (
    <FirstProductCard onAddProduct={onAddProduct} />
  );

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ProductRow
          product={item}
          unitCostPen={costs?.[item.id] ?? null}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onOpen={onOpenProduct}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      // Otherwise a product added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
