import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { CategoryDetails } from '../features/import-guide/components/CategoryDetails';
import { ReviewNote } from '../features/import-guide/components/ReviewNote';
import type { PageProps } from './routes';

export function GuideCategoryPage({ route }: PageProps<'GuideCategory'>) {
  const { t } = useTranslation('importGuide');
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <CategoryDetails categoryId={route.params.categoryId} />
      <ReviewNote />
    </Screen>
  );
}
