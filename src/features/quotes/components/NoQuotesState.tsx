import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function NoQuotesState({ onStartCalculation }: { onStartCalculation?: () => void }) {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState
      icons={[BadgeCheck, ReceiptText]}
      title={t('empty.title')}
      message={t('empty.message')}
      action={onStartCalculation && { label: t('startCalculation'), onPress: onStartCalculation }}
    />
  );
}
