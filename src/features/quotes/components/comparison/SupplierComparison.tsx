import { Banner } from '../../../../components/Banner';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { RateStatusBanner } from '../../../exchange-rate/components/RateStatusBanner';
import type { Comparison } from '../../comparison/compareSuppliers';
import { useComparisonText } from '../../comparison/useComparisonText';
import { OfferTable } from './OfferTable';
import { UnitCostCard } from './UnitCostCard';
import { WinnerCard } from './WinnerCard';

export function SupplierComparison({ comparison }: { comparison: Comparison }) {
  const { termsText, warnings } = useComparisonText(comparison);
  return (
    <Screen>
      <RateStatusBanner />
      <WinnerCard comparison={comparison} />
      <Text variant="caption" paddingHorizontal="xs">
        {termsText}
      </Text>
      {warnings.map((warning, index) => (
        <Banner key={index} tone="warning" message={warning} />
      ))}
      <UnitCostCard comparison={comparison} />
      <OfferTable comparison={comparison} />
    </Screen>
  );
}
