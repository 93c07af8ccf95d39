import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { getCategoryStatus, type CategoryId } from '../categories';
import { searchCategories } from '../searchCategories';
import { CATEGORY_ICONS } from './categoryIcons';
import { useCategoryText } from './useCategoryText';

const STATUS_TONES = {
  prohibited: 'negative',
  permit: 'warning',
  unrestricted: 'primary',
} as const;

function CategoryRow({ categoryId, onPress }: { categoryId: CategoryId; onPress: () => void }) {
  const { name, status } = useCategoryText(categoryId);
  return (
    <ListRow
      icon={CATEGORY_ICONS[categoryId]}
      tone={STATUS_TONES[getCategoryStatus(categoryId)]}
      title={name}
      subtitle={status}
      onPress={onPress}
    />
  );
}

interface CategoryListProps {
  query: string;
  onSelect: (categoryId: CategoryId) => void;
}

export function CategoryList({ query, onSelect }: CategoryListProps) {
  const { t } = useTranslation('importGuide');
  const categoryIds = searchCategories(query);
  if (categoryIds.length === 0) {
    return (
      <EmptyState
        icons={[Package, SearchX]}
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      />
    );
  }
  return (
    <ListCard>
      {categoryIds.map((categoryId) => (
        <CategoryRow
          key={categoryId}
          categoryId={categoryId}
          onPress={() => onSelect(categoryId)}
        />
      ))}
    </ListCard>
  );
}
