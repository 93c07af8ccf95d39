import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import { useDraftEditor } from '../../draft/DraftProvider';
import type { QuoteRoute } from '../../quoteResult';

/** Says when the order belongs to another route than the open calculator's. */
export function RouteBanner({ onRouteChange }: { onRouteChange: (route: QuoteRoute) => void }) {
  const { t } = useTranslation('calculator');
  const { route, selectTotals } = useDraftEditor();
  const actualRoute = useSelector(
    (state: CalculatorRootState) => selectTotals(state)?.route ?? route,
  );
  const exceedsLimit = useSelector(
    (state: CalculatorRootState) => selectTotals(state)?.exceedsSimplifiedLimit,
  );

  if (exceedsLimit) {
    return (
      <Banner
        tone="negative"
        title={t('overSimplified.title')}
        message={t('overSimplified.message')}
      />
    );
  }
  if (actualRoute === route) {
    return null;
  }
  return actualRoute === 'simplified' ? (
    <Banner tone="warning" title={t('overExempt.title')} message={t('overExempt.message')} />
  ) : (
    <Banner
      tone="positive"
      title={t('underExempt.title')}
      message={t('underExempt.message')}
      action={{ label: t('switchTo.exempt'), onPress: () => onRouteChange('exempt') }}
    />
  );
}
