import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { FittedAmount } from '../../../components/FittedAmount';
import { HeroCard } from '../../../components/HeroCard';
import { Skeleton } from '../../../components/Skeleton';
import { SplitRow } from '../../../components/SplitRow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../lib/money';
import type { RecordCounts } from '../readDeviceData';

const SECONDARY_KINDS = ['scenarios', 'shipments', 'rateAlerts'] as const;

interface DeviceDataCardProps {
  /** Undefined until they are read. */
  counts: RecordCounts | undefined;
  children: ReactNode;
}

export function DeviceDataCard({ counts, children }: DeviceDataCardProps) {
  const { t } = useTranslation('backup');
  const formatCount = (kind: keyof RecordCounts) => (counts ? formatQuantity(counts[kind]) : '–');
  return (
    <HeroCard gap="l">
      <Box>
        <Text variant="caption" color="onHeroMuted">
          {t('overview.onThisPhone')}
        </Text>
        {counts ? (
          <FittedAmount variant="display" color="onHero">
            {t('overview.quoteCount', { count: counts.quotes, quantity: formatCount('quotes') })}
          </FittedAmount>
        ) : (
          <Skeleton width={180} height={36} marginVertical="xs" backgroundColor="heroRaised" />
        )}
      </Box>
      <SplitRow>
        {SECONDARY_KINDS.map((kind) => (
          <Stat
            key={kind}
            isOnHero
            label={t(`kinds.${kind}`)}
            value={formatCount(kind)}
            valueVariant="amount"
          />
        ))}
      </SplitRow>
      {children}
    </HeroCard>
  );
}
