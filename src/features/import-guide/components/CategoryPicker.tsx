import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Box } from '../../../components/Box';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { CATEGORY_IDS, type CategoryId } from '../categories';
import { prependSuggestion, searchCategories } from '../searchCategories';
import { CATEGORY_ICONS } from './categoryIcons';
import { useCategoryText } from './useCategoryText';

interface CategoryPickerProps {
  /** Its suggested category is listed first. */
  productName: string;
  value: CategoryId | null;
  onChange: (categoryId: CategoryId | null) => void;
}

interface CategoryOptionProps {
  categoryId: CategoryId;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryOption({ categoryId, ...rowProps }: CategoryOptionProps) {
  const { name, status } = useCategoryText(categoryId);
  return <OptionRow label={name} description={status} {...rowProps} />;
}

function CategoryOptions({ productName, value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation('importGuide');
  const [query, setQuery] = useState('');
  const categoryIds = query
    ? searchCategories(query)
    : prependSuggestion(CATEGORY_IDS, productName);
  return (
    <>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box role="radiogroup" aria-label={t('picker.title')} gap="s">
          {!query && (
            <OptionRow
              label={t('picker.none')}
              isSelected={value === null}
              onPress={() => onChange(null)}
            />
          )}
          {categoryIds.map((categoryId) => (
            <CategoryOption
              key={categoryId}
              categoryId={categoryId}
              isSelected={categoryId === value}
              onPress={() => onChange(categoryId)}
            />
          ))}
        </Box>
        {categoryIds.length === 0 && (
          <Box gap="xs">
            <Text variant="bodyStrong">{t('noMatch.title')}</Text>
            <Text color="textMuted">{t('noMatch.message')}</Text>
          </Box>
        )}
      </ScrollView>
    </>
  );
}

/** A row that shows an item's category and opens a searchable list to change it. */
export function CategoryPicker({ productName, value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation('importGuide');
  const [isOpen, setIsOpen] = useState(false);

  function selectCategory(categoryId: CategoryId | null): void {
    onChange(categoryId);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={value ? CATEGORY_ICONS[value] : Tag}
        title={t('picker.title')}
        value={value ? t(`categories.${value}`) : t('picker.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('picker.title')}
        layout="list"
        onClose={() => setIsOpen(false)}
      >
        <CategoryOptions productName={productName} value={value} onChange={selectCategory} />
      </Sheet>
    </>
  );
}
