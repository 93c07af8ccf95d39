import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { SectionHeading } from '../../../../components/Heading';
import { ListRow } from '../../../../components/ListRow';
import { PagedList } from '../../../../components/PagedList';
import { SearchField } from '../../../../components/SearchField';
import { useListContentStyle } from '../../../../components/useListContentStyle';
import { MIN_COMPARED_COUNT } from '../../comparison/compareSuppliers';
import { useListSavedNamesInfiniteQuery } from '../../quotesApi';
import { NoMatchState } from '../NoMatchState';

interface ProductChooserProps {
  onSelect: (productName: string) => void;
  onStartCalculation: () => void;
}

/** Lists the products that are in enough quotes to be compared. */
export function ProductChooser({ onSelect, onStartCalculation }: ProductChooserProps) {
  const { t } = useTranslation('quotes');
  const contentStyle = useListContentStyle();
  const [search, setSearch] = useState('');
  const query = useListSavedNamesInfiniteQuery({
    field: 'productName',
    search,
    minQuoteCount: MIN_COMPARED_COUNT,
  });
  const products = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);
  const hasNoProducts = search === '' && query.currentData?.pages[0]?.length === 0;

  const noProductsState = (
    <EmptyState
      icons={[Scale, Trophy]}
      title={t('comparison.noProducts.title')}
      message={t('comparison.noProducts.message')}
      action={{ label: t('startCalculation'), onPress: onStartCalculation }}
    />
  );

  return (
    <Box flex={1}>
      {!hasNoProducts && (
        <Box paddingHorizontal="l" paddingVertical="xs">
          <SearchField
            label={t('comparison.searchProduct')}
            value={search}
            onChangeText={setSearch}
          />
        </Box>
      )}
      <PagedList
        query={query}
        items={products}
        keyExtractor={(product) => product.key}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Box paddingVertical="m">
            <SectionHeading title={t('comparison.chooseProduct')} />
          </Box>
        }
        renderItem={({ item }) => (
          <Card paddingVertical="none" marginBottom="s">
            <ListRow
              icon={Package}
              title={item.name}
              subtitle={t('quoteCount', { count: item.quoteCount })}
              onPress={() => onSelect(item.name)}
            />
          </Card>
        )}
        emptyState={search === '' ? noProductsState : <NoMatchState />}
      />
    </Box>
  );
}
