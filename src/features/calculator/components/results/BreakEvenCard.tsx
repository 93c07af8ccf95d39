import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { formatPen, formatQuantity } from '../../../../lib/money';
import type { CalculatedQuote } from '../../quoteResult';
import { solveBreakEven } from '../../solvers/solveBreakEven';

export function BreakEvenCard({ input, result }: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  const breakEven = solveBreakEven(input);
  if (!breakEven) {
    return null;
  }
  const isReachable = breakEven.requiredUnitCount <= breakEven.availableUnitCount;
  const outlayKey =
    input.items.length === 1 ? 'breakEven.outlay' : 'breakEven.outlayAtAveragePrice';
  const values = {
    count: breakEven.availableUnitCount,
    required: formatQuantity(breakEven.requiredUnitCount),
    available: formatQuantity(breakEven.availableUnitCount),
    outlay: formatPen(result.cashOutlayPen),
  };
  return (
    <ListCard>
      <ListRow
        icon={Flag}
        tone={isReachable ? 'positive' : 'negative'}
        title={t(isReachable ? 'breakEven.reachable' : 'breakEven.unreachable', values)}
        subtitle={t(isReachable ? outlayKey : 'breakEven.shortfall', values)}
      />
    </ListCard>
  );
}
