import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/EmptyState';
import { Screen } from '../../../../components/Screen';
import { RateStatusBanner } from '../../../exchange-rate/components/RateStatusBanner';

export function MissingRateScreen() {
  const { t } = useTranslation('quotes');
  return (
    <Screen>
      <RateStatusBanner />
      <EmptyState
        icons={[Scale, DollarSign]}
        title={t('comparison.noRate.title')}
        message={t('comparison.noRate.message')}
      />
    </Screen>
  );
}
