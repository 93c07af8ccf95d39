import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Box } from '../../../components/Box';
import { StackHeader } from '../../../components/StackHeader';
import { parseExchangeRate } from '../../../lib/money';
import { formatRateInSoles } from '../../exchange-rate/formatRateInSoles';
import type { CalculatorRootState } from '../draft/createDraftSelectors';
import { useDraftEditor, useDraftValue } from '../draft/DraftProvider';

/** Shows the open calculator's name and the exchange rate in use. */
export function CalculatorHeader() {
  const { t } = useTranslation('calculator');
  const { route, selectTerms } = useDraftEditor();
  const rateOverride = useDraftValue((draft) => parseExchangeRate(draft.rateOverride));
  const baseRate = useSelector((state: CalculatorRootState) => selectTerms(state).rateUsed);
  const rate = rateOverride ?? baseRate;
  const rateBadge = rate && (
    <Box paddingRight="s">
      <Badge
        tone={rateOverride ? 'warning' : 'primary'}
        label={t('rateBadge', { rate: formatRateInSoles(rate) })}
      />
    </Box>
  );
  return <StackHeader title={t(`routes.${route}`)} actions={rateBadge} />;
}
