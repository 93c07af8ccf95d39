import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useDraftEditor, useTotalsValue } from '../../draft/DraftProvider';
import type { QuoteRoute } from '../../quoteResult';

/** Says when the order belongs to another route than the open calculator's. */
export function RouteBanner({ onRouteChange }: { onRouteChange: (route: QuoteRoute) => void }) {
  const { t } = useTranslation('calculator');
  const { route } = useDraftEditor();
  const actualRoute = useTotalsValue((totals) => totals.route) ?? route;
  const exceedsLimit = useTotalsValue((totals) => totals.exceedsSimplifiedLimit);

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
