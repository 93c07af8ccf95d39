import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { useLanguage } from '../../../i18n/useLanguage';
import type { CategoryId } from '../categories';
import { searchCategories } from '../searchCategories';
import { searchTerms } from '../searchTerms';
import { CategoryList } from './CategoryList';
import { GuideSection } from './GuideSection';

interface GuideSearchResultsProps {
  query: string;
  onSelectCategory: (categoryId: CategoryId) => void;
}

export function GuideSearchResults({ query, onSelectCategory }: GuideSearchResultsProps) {
  const { t } = useTranslation('importGuide');
  const language = useLanguage();
  const categoryIds = searchCategories(query);
  const termIds = searchTerms(language, query);
  if (categoryIds.length === 0 && termIds.length === 0) {
    return (
      <EmptyState
        icons={[Package, SearchX]}
        isBelowFilters
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      />
    );
  }
  return (
    <>
      {categoryIds.length > 0 && (
        <CategoryList categoryIds={categoryIds} onSelect={onSelectCategory} />
      )}
      {termIds.length > 0 && (
        <ListCard>
          {termIds.map((termId) => (
            <GuideSection
              key={termId}
              title={t(`sections.${termId}.title`)}
              body={t(`sections.${termId}.body`)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
