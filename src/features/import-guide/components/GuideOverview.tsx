import BookA from 'lucide-react-native/icons/book-a';
import IdCard from 'lucide-react-native/icons/id-card';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../../components/Heading';
import { HeroCard } from '../../../components/HeroCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../lib/money';
import { ARTICLE_IDS, type ArticleId } from '../articles';
import { COURIER_AD_VALOREM_PCT } from '../categories';

const ARTICLE_ICONS = { routes: Route, terms: BookA, withoutRuc: IdCard };

export function GuideOverview({
  onOpenArticle,
}: {
  onOpenArticle: (articleId: ArticleId) => void;
}) {
  const { t } = useTranslation('importGuide');
  return (
    <>
      <HeroCard gap="xs">
        <Text variant="caption" color="onHeroMuted">
          {t('courierRate.label')}
        </Text>
        <Text variant="display" color="onHero">
          {formatPercent(COURIER_AD_VALOREM_PCT, 0)}
        </Text>
        <Text color="onHeroMuted">{t('courierRate.message')}</Text>
      </HeroCard>
      <SectionHeading title={t('articlesHeading')} />
      <ListCard>
        {ARTICLE_IDS.map((articleId) => (
          <ListRow
            key={articleId}
            icon={ARTICLE_ICONS[articleId]}
            tone="info"
            title={t(`articles.${articleId}.title`)}
            subtitle={t(`articles.${articleId}.summary`)}
            onPress={() => onOpenArticle(articleId)}
          />
        ))}
      </ListCard>
    </>
  );
}
