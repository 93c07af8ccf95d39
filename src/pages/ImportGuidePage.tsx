import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../components/Heading';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { StackHeader } from '../components/StackHeader';
import { CATEGORY_IDS, type CategoryId } from '../features/import-guide/categories';
import { CategoryList } from '../features/import-guide/components/CategoryList';
import { GuideOverview } from '../features/import-guide/components/GuideOverview';
import { GuideSearchResults } from '../features/import-guide/components/GuideSearchResults';
import { ReviewNote } from '../features/import-guide/components/ReviewNote';
import type { PageProps } from './routes';

export function ImportGuidePage({ navigation }: PageProps<'ImportGuide'>) {
  const { t } = useTranslation('importGuide');
  const [query, setQuery] = useState('');
  const openCategory = (categoryId: CategoryId) =>
    navigation.navigate('GuideCategory', { categoryId });
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      {query === '' ? (
        <>
          <GuideOverview
            onOpenArticle={(articleId) => navigation.navigate('GuideArticle', { articleId })}
          />
          <SectionHeading title={t('categoriesHeading')} />
          <CategoryList categoryIds={CATEGORY_IDS} onSelect={openCategory} />
        </>
      ) : (
        <GuideSearchResults query={query} onSelectCategory={openCategory} />
      )}
      <ReviewNote />
    </Screen>
  );
}
