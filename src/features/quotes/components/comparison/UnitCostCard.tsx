import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { useIsLargeText } from '../../../../components/fontScale';
import { CardHeading } from '../../../../components/Heading';
import { NumericText } from '../../../../components/NumericText';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { formatPen } from '../../../../lib/money';
import type { Comparison } from '../../comparison/compareSuppliers';
import { useComparisonText } from '../../comparison/useComparisonText';

const BAR_HEIGHT = 10;

export function UnitCostCard({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('calculator');
  const { formatSupplier } = useComparisonText(comparison);
  const isLargeText = useIsLargeText();
  const { productName, offers, winners } = comparison;
  const maxCostPen = Math.max(...offers.map((offer) => Number(offer.unitCostPen))) || 1;
  const hasBothRoutes = new Set(offers.map((offer) => offer.route)).size > 1;

  return (
    <Card>
      <Box gap="xxs">
        <CardHeading title={t('figures.unitCost')} />
        <Text variant="caption">{productName}</Text>
      </Box>
      {offers.map((offer) => (
        <Box key={offer.quoteId} accessible gap="xs">
          <SplitRow alignItems="flex-end">
            <Box flexGrow={1} flexShrink={1} flexBasis={isLargeText ? 'auto' : 0}>
              <Text>{formatSupplier(offer)}</Text>
              {hasBothRoutes && <Text variant="caption">{t(`routes.${offer.route}`)}</Text>}
            </Box>
            <NumericText variant="bodyStrong">{formatPen(offer.unitCostPen)}</NumericText>
          </SplitRow>
          <Box
            width={`${(Number(offer.unitCostPen) / maxCostPen) * 100}%`}
            minWidth={BAR_HEIGHT}
            height={BAR_HEIGHT}
            borderRadius="pill"
            backgroundColor={winners.includes(offer) ? 'primary' : 'border'}
          />
        </Box>
      ))}
    </Card>
  );
}
