import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeroCard } from '../../../components/HeroCard';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { selectIsOnline } from '../../../state/deviceStatusSlice';
import { selectRefreshStatus } from '../exchangeRateSlice';

/** The rate card's placeholder during the first fetch. RateStatusBanner follows a failure. */
export function PendingRateCard() {
  const { t } = useTranslation('exchangeRate');
  const isOnline = useSelector(selectIsOnline);
  const refreshStatus = useSelector(selectRefreshStatus);
  if (!isOnline || refreshStatus !== 'pending') return null;

  return (
    <HeroCard accessible role="progressbar" aria-label={t('loading')}>
      <Text variant="caption" color="onHeroMuted">
        {t('todaySell')}
      </Text>
      <Skeleton width={150} height={38} backgroundColor="heroRaised" />
      <Text variant="caption" color="onHeroMuted">
        {t('loading')}
      </Text>
    </HeroCard>
  );
}
