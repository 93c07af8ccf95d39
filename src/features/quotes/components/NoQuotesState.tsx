import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

interface NoQuotesStateProps {
  message: string;
  onStartCalculation: () => void;
}

export function NoQuotesState({ message, onStartCalculation }: NoQuotesStateProps) {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState
      icons={[BadgeCheck, ReceiptText]}
      title={t('empty.title')}
      message={message}
      action={{ label: t('startCalculation'), onPress: onStartCalculation }}
    />
  );
}
