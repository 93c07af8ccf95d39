import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { getCategoryStatus, type CategoryId } from '../categories';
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
  categoryIds: readonly CategoryId[];
  onSelect: (categoryId: CategoryId) => void;
}

export function CategoryList({ categoryIds, onSelect }: CategoryListProps) {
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
