import type { CategoryId } from '../../../import-guide/categories';
import { PermitWarning } from '../../../import-guide/components/PermitWarning';
import { useDraftValue } from '../../draft/DraftProvider';

export function PermitWarnings({ onOpenGuide }: { onOpenGuide: (categoryId: CategoryId) => void }) {
  const categoryIds = useDraftValue((draft) => [
    ...new Set(
      draft.items.map((item) => item.categoryId).filter((categoryId) => categoryId !== null),
    ),
  ]);
  return categoryIds.map((categoryId) => (
    <PermitWarning
      key={categoryId}
      categoryId={categoryId}
      onOpenGuide={() => onOpenGuide(categoryId)}
    />
  ));
}
