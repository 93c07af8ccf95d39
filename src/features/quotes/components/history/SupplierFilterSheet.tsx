import Factory from 'lucide-react-native/icons/factory';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../../../components/Divider';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { PagedList } from '../../../../components/PagedList';
import { SearchField } from '../../../../components/SearchField';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { useListSavedNamesInfiniteQuery } from '../../quotesApi';
import type { SavedName } from '../../savedNameRepository';
import { NoMatchState } from '../NoMatchState';

interface SupplierListProps {
  onSelect: (supplier: SavedName) => void;
}

function SupplierList({ onSelect }: SupplierListProps) {
  const { t } = useTranslation('quotes');
  const [search, setSearch] = useState('');
  const query = useListSavedNamesInfiniteQuery({ field: 'supplier', search });
  const suppliers = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);
  const hasNoSuppliers = search === '' && query.currentData?.pages[0]?.length === 0;
  return (
    <>
      {!hasNoSuppliers && (
        <SearchField label={t('history.searchSupplier')} value={search} onChangeText={setSearch} />
      )}
      <PagedList
        query={query}
        items={suppliers}
        keyExtractor={(supplier) => supplier.key}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={t('quoteCount', { count: item.quoteCount })}
            onPress={() => onSelect(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        emptyState={
          search === '' ? (
            <EmptyState
              icons={[Factory, ReceiptText]}
              title={t('history.noSuppliers.title')}
              message={t('history.noSuppliers.message')}
            />
          ) : (
            <NoMatchState />
          )
        }
      />
    </>
  );
}

export function SupplierFilterSheet({
  onSelect,
  ...sheetProps
}: SupplierListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation('quotes');
  return (
    <Sheet {...sheetProps} title={t('history.supplier')} layout="list">
      <SupplierList onSelect={onSelect} />
    </Sheet>
  );
}
