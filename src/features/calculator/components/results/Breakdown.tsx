import { memo, useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SectionHeading } from '../../../../components/Heading';
import { calculateQuote } from '../../calculateQuote';
import { useDraftEditor } from '../../draft/DraftProvider';
import type { CalculatedQuote } from '../../quoteResult';
import { ShareSummaryButton } from '../ShareSummaryButton';
import { BreakEvenCard } from './BreakEvenCard';
import { CostCompositionCard } from './CostCompositionCard';
import { ItemResultsCard } from './ItemResultsCard';
import { ResultHero } from './ResultHero';
import { TaxTable } from './TaxTable';
import { useSettledValue } from './useSettledValue';

const BreakdownCards = memo(function BreakdownCards(quote: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  return (
    <>
      <SectionHeading title={t('resultsHeading')} accessory={<ShareSummaryButton />} />
      <ResultHero {...quote} />
      <CostCompositionCard {...quote} />
      <BreakEvenCard {...quote} />
      {quote.input.items.length > 1 && <ItemResultsCard {...quote} />}
      {quote.result.route === 'simplified' && <TaxTable {...quote} />}
    </>
  );
});

interface BreakdownProps {
  isFormFocused: boolean;
  /** Called, while it is set, as soon as the results of the latest input are rendered. */
  onRendered?: () => void;
}

/**
 * The full results. While a field has the focus they are below the keyboard and the result bar
 * stands in for them, so they render when typing pauses instead of on each keystroke.
 */
export function Breakdown({ isFormFocused, onRendered }: BreakdownProps) {
  const { selectShownInput, selectTotals } = useDraftEditor();
  const latestInput = useSelector(selectShownInput);
  const latestRoute = useSelector(selectTotals)?.route;
  const input = useDeferredValue(useSettledValue(latestInput, { isDebounced: isFormFocused }));
  useEffect(() => {
    if (input === latestInput) {
      onRendered?.();
    }
  }, [input, latestInput, onRendered]);
  const result = useMemo(() => input && calculateQuote(input), [input]);
  // Hiding is not delayed: a tax-free total must not stay on screen once the order is taxed.
  if (!input || !result || result.route !== latestRoute) {
    return null;
  }
  return <BreakdownCards input={input} result={result} />;
}
