import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatPen, formatUsd } from '../../../lib/money';
import { selectCurrentRate } from '../../exchange-rate/exchangeRateSlice';
import { useGetLinkedQuoteQuery } from '../trackingApi';

/** The taxes of the linked quote, if there is one. */
export function EstimatedTaxes({ shipmentId }: { shipmentId: string }) {
  const { t } = useTranslation('tracking');
  const { data: quote } = useGetLinkedQuoteQuery(shipmentId);
  // Taxes are assessed in dollars and paid at the rate of the payment date, not at the quote's.
  const currentRate = useSelector(selectCurrentRate);
  if (!quote) return null;

  const taxesUsd = new Big(quote.taxesUsd);
  if (taxesUsd.eq(0)) return <Banner tone="info" message={t('link.noTaxes')} />;
  return (
    <Box padding="m" borderRadius="field" backgroundColor="surfaceMuted">
      <Stat
        label={t('link.estimatedTaxes')}
        value={formatUsd(quote.taxesUsd)}
        valueVariant="amount"
      />
      {currentRate && (
        <Text variant="caption">
          {t('link.taxesInSoles', {
            amount: formatPen(taxesUsd.times(currentRate.rate).toFixed()),
          })}
        </Text>
      )}
    </Box>
  );
}
