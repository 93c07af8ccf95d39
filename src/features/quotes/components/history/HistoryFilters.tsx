import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Chip, ChipRow } from '../../../../components/Chip';
import { SearchField } from '../../../../components/SearchField';
import type { QuoteRoute } from '../../../calculator/quoteResult';
import type { SavedName } from '../../savedNameRepository';
import { SupplierFilterSheet } from './SupplierFilterSheet';

const ROUTES = ['exempt', 'simplified'] as const;

export interface HistoryFilter {
  search: string;
  route?: QuoteRoute;
  supplier?: SavedName;
}

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation(['quotes', 'calculator']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeFilter = (changes: Partial<HistoryFilter>) => onChange({ ...filter, ...changes });

  return (
    <Box gap="s" paddingHorizontal="l" paddingTop="xs">
      <SearchField
        label={t('search')}
        value={filter.search}
        onChangeText={(search) => changeFilter({ search })}
      />
      {/* The key scrolls the row back to the chosen supplier. */}
      <ChipRow key={filter.supplier?.key}>
        {filter.supplier && (
          <Chip
            label={filter.supplier.name}
            isSelected
            trailingIcon={X}
            onPress={() => changeFilter({ supplier: undefined })}
          />
        )}
        <Chip
          label={t('history.allRoutes')}
          isSelected={!filter.route && !filter.supplier}
          onPress={() => onChange({ search: filter.search })}
        />
        {ROUTES.map((route) => (
          <Chip
            key={route}
            label={t(`calculator:routes.${route}`)}
            isSelected={filter.route === route}
            onPress={() => changeFilter({ route: filter.route === route ? undefined : route })}
          />
        ))}
        <Chip
          label={t('history.supplier')}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <SupplierFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={(supplier) => {
          changeFilter({ supplier });
          setIsSheetOpen(false);
        }}
      />
    </Box>
  );
}
