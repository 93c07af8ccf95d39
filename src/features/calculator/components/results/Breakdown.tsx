import { memo, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { SectionHeading } from '../../../../components/Heading';
import { useSettledSelector } from '../../../../state/useSettledSelector';
import { calculateQuote } from '../../calculateQuote';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import { useDraftEditor, useTotalsValue } from '../../draft/DraftProvider';
import type { CalculatedQuote } from '../../quoteResult';
import { ShareSummaryButton } from '../ShareSummaryButton';
import { BreakEvenCard } from './BreakEvenCard';
import { CostCompositionCard } from './CostCompositionCard';
import { ItemResultsCard } from './ItemResultsCard';
import { ResultHero } from './ResultHero';
import { TaxTable } from './TaxTable';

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
  const { selectShownInput } = useDraftEditor();
  const input = useSettledSelector(selectShownInput, { isDebounced: isFormFocused });
  const latestRoute = useTotalsValue((totals) => totals.route);
  const store = useStore<CalculatorRootState>();
  useEffect(() => {
    if (input === selectShownInput(store.getState())) {
      onRendered?.();
    }
  }, [input, onRendered, selectShownInput, store]);
  const result = useMemo(() => input && calculateQuote(input), [input]);
  // Hiding is not delayed: a tax-free total must not stay on screen once the order is taxed.
  if (!input || !result || result.route !== latestRoute) {
    return null;
  }
  return <BreakdownCards input={input} result={result} />;
}
