import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../../components/AmountRow';
import { Banner } from '../../../../components/Banner';
import { Box } from '../../../../components/Box';
import { SectionHeading } from '../../../../components/Heading';
import { Icon } from '../../../../components/Icon';
import { ListCard } from '../../../../components/ListCard';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatPen } from '../../../../lib/money';
import { useServices } from '../../../../services/ServicesContext';
import { getStatutoryTaxRates } from '../../customsRates';
import { useDraftValue } from '../../draft/DraftProvider';
import type { CalculatedQuote } from '../../quoteResult';
import { describeTaxRows, type TaxRowText } from './describeTaxRows';

interface TaxRowProps extends TaxRowText {
  isTotal?: boolean;
}

function TaxRow({ label, value, formula, termId, isTotal = false }: TaxRowProps) {
  const { t } = useTranslation('importGuide');
  const [isExpanded, setIsExpanded] = useState(false);
  const variant = isTotal ? 'bodyStrong' : undefined;
  return (
    <>
      <Touchable
        label={`${label}: ${value}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Box flexDirection="row" alignItems="center" gap="s" minHeight={46} paddingVertical="s">
          <Box flex={1}>
            <AmountRow label={label} variant={variant}>
              <NumericText variant={variant}>{value}</NumericText>
            </AmountRow>
          </Box>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={16} />
        </Box>
      </Touchable>
      {isExpanded && (
        <Box
          gap="xs"
          marginBottom="m"
          paddingHorizontal="m"
          paddingVertical="s"
          borderRadius="small"
          backgroundColor="surfaceMuted"
        >
          <Text variant="caption" color="text">
            {formula}
          </Text>
          {termId && <Text variant="caption">{t(`sections.${termId}.body`)}</Text>}
        </Box>
      )}
    </>
  );
}

function StatutoryRatesNote() {
  const { t } = useTranslation('calculator');
  const { clock } = useServices();
  const storedRateTime = useDraftValue((draft) => draft.storedTerms?.rateFetchedAt);
  const year = new Date(storedRateTime ?? clock.now()).getFullYear();
  return (
    <Text variant="caption" paddingBottom="m">
      {t('taxes.statutoryRates', { year, ...getStatutoryTaxRates(year) })}
    </Text>
  );
}

export function TaxTable({ input, result }: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  const rows = describeTaxRows(t, { input, result });
  return (
    <>
      <SectionHeading title={t('taxes.heading')} />
      <ListCard>
        <TaxRow {...rows.cif} />
        <TaxRow {...rows.adValorem} />
        <TaxRow {...rows.ipm} />
        <Box>
          <TaxRow {...rows.igv} />
          <StatutoryRatesNote />
        </Box>
        <TaxRow {...rows.total} isTotal />
        <TaxRow {...rows.payment} isTotal />
      </ListCard>
      {input.taxRegime === 'igvFiler' && (
        <Banner
          tone="info"
          message={t('taxes.credit', { amount: formatPen(result.taxCreditPen) })}
        />
      )}
    </>
  );
}
