import { useTranslation } from 'react-i18next';

import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { Text } from '../components/Text';
import { ARTICLE_SECTION_IDS } from '../features/import-guide/articles';
import { GuideSection } from '../features/import-guide/components/GuideSection';
import { ReviewNote } from '../features/import-guide/components/ReviewNote';
import type { PageProps } from './routes';

export function GuideArticlePage({ route }: PageProps<'GuideArticle'>) {
  const { t } = useTranslation('importGuide');
  const { articleId } = route.params;
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <Text variant="title" role="heading" paddingHorizontal="xs">
        {t(`articles.${articleId}.title`)}
      </Text>
      <ListCard>
        {ARTICLE_SECTION_IDS[articleId].map((sectionId) => (
          <GuideSection
            key={sectionId}
            title={t(`sections.${sectionId}.title`)}
            body={t(`sections.${sectionId}.body`)}
          />
        ))}
      </ListCard>
      <ReviewNote />
    </Screen>
  );
}
