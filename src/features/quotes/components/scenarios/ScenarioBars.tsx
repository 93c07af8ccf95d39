import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { Text } from '../../../../components/Text';
import { formatPen } from '../../../../lib/money';
import { listBars } from '../../scenarios/chartSeries';
import type { Variant } from '../../scenarios/variant';
import { ColumnScroller } from '../ColumnScroller';
import { GroupedBars, measureGroups } from './GroupedBars';

const MIN_NAME_WIDTH = 80;

/** Replaces the chart's own label, which sits on the axis where a negative bar covers it. */
function VariantName({ variant, width }: { variant: Variant; width: number }) {
  const { t } = useTranslation('quotes');
  const barDescriptions = listBars(variant).map(
    ({ series, amountPen }) => `${t(`scenarios.chart.${series}`)} ${formatPen(amountPen)}`,
  );
  return (
    <Box
      accessible
      role="img"
      aria-label={[variant.name, ...barDescriptions].join(', ')}
      width={width}
      paddingHorizontal="xxs"
    >
      <Text variant="caption" textAlign="center" numberOfLines={2}>
        {variant.name}
      </Text>
    </Box>
  );
}

export function ScenarioBars({ variants }: { variants: readonly Variant[] }) {
  const { fontScale } = useWindowDimensions();
  const groups = variants.map(listBars);
  const { minGroupWidth } = measureGroups(groups, fontScale);

  return (
    <ColumnScroller
      columnCount={variants.length}
      minColumnWidth={Math.max(minGroupWidth, MIN_NAME_WIDTH * fontScale)}
    >
      {(width) => (
        <Box>
          <GroupedBars groups={groups} groupWidth={width} />
          <Box flexDirection="row">
            {variants.map((variant, index) => (
              <VariantName key={index} variant={variant} width={width} />
            ))}
          </Box>
        </Box>
      )}
    </ColumnScroller>
  );
}
