import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { useIsLargeText } from '../../../../components/fontScale';
import { CardHeading } from '../../../../components/Heading';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import { formatPen, formatPercent, formatUsd } from '../../../../lib/money';
import type { ColorName } from '../../../../theme/theme';
import { getCostLabel } from '../../getCostLabel';
import { listCostShares } from '../../listCostShares';
import type { CalculatedQuote, CostComponent } from '../../quoteResult';

const COMPONENT_COLORS: Record<CostComponent, ColorName> = {
  product: 'chartProduct',
  freight: 'chartFreight',
  taxes: 'chartTaxes',
  other: 'chartOther',
};

export function CostCompositionCard({ input, result }: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  const isLargeText = useIsLargeText();
  const shares = listCostShares(result);
  return (
    <Card>
      <CardHeading
        title={t('figures.totalCost')}
        accessory={
          <Box
            flexDirection="row-reverse"
            flexWrap="wrap"
            flexGrow={1}
            flexShrink={1}
            flexBasis={isLargeText ? '100%' : 0}
            alignItems="baseline"
            columnGap="s"
          >
            <NumericText variant="heading" flexShrink={1} textAlign="right">
              {formatPen(result.totalCostPen)}
            </NumericText>
            <NumericText variant="caption">{formatUsd(result.totalCostUsd)}</NumericText>
          </Box>
        }
      />
      <Box aria-hidden flexDirection="row" gap="xxs">
        {shares.map(({ component, percent }) => (
          <Box
            key={component}
            flexGrow={Number(percent)}
            backgroundColor={COMPONENT_COLORS[component]}
            style={styles.segment}
          />
        ))}
      </Box>
      <Box gap="s">
        {shares.map(({ component, amountPen, percent }) => (
          <Box
            key={component}
            accessible
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            columnGap="s"
          >
            <Box
              width={10}
              height={10}
              borderRadius="pill"
              backgroundColor={COMPONENT_COLORS[component]}
            />
            <Box flex={1} flexDirection="row" flexWrap="wrap" columnGap="s">
              <Text variant="caption" flexShrink={1}>
                {getCostLabel(t, component, { input, result })}
              </Text>
              <NumericText variant="label">{formatPercent(percent, 0)}</NumericText>
            </Box>
            <Box width={isLargeText ? '100%' : undefined}>
              <NumericText variant="label" textAlign="right">
                {formatPen(amountPen)}
              </NumericText>
            </Box>
          </Box>
        ))}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { height: 12, minWidth: 4, borderRadius: 4 } });
