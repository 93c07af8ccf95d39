import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { listBars, SERIES, SERIES_COLORS } from '../../scenarios/chartSeries';
import type { Variant } from '../../scenarios/variant';
import { ScenarioBars } from './ScenarioBars';

interface ScenarioChartCardProps {
  title: string;
  variants: readonly Variant[];
}

export function ScenarioChartCard({ title, variants }: ScenarioChartCardProps) {
  const { t } = useTranslation('quotes');
  const isAverage = variants.some(({ input }) => input.items.length > 1);
  const shownSeries = new Set(variants.flatMap(listBars).map((bar) => bar.series));

  return (
    <Card gap="s">
      <Box gap="xxs">
        <CardHeading title={title} numberOfLines={2} />
        <SplitRow>
          <Text variant="caption">
            {t(isAverage ? 'scenarios.chart.averageUnit' : 'scenarios.chart.unit')}
          </Text>
          <Box aria-hidden flexDirection="row" flexWrap="wrap" flexShrink={1} columnGap="m">
            {SERIES.filter((series) => shownSeries.has(series)).map((series) => (
              <Box key={series} flexDirection="row" alignItems="center" gap="xs">
                <Box
                  width={10}
                  height={10}
                  borderRadius="pill"
                  backgroundColor={SERIES_COLORS[series]}
                />
                <Text variant="caption">{t(`scenarios.chart.${series}`)}</Text>
              </Box>
            ))}
          </Box>
        </SplitRow>
      </Box>
      <ScenarioBars variants={variants} />
    </Card>
  );
}
