import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function NoMatchState({ onClearFilters }: { onClearFilters?: () => void }) {
  const { t } = useTranslation('quotes');
  return (
    <EmptyState
      icons={[SearchX, ReceiptText]}
      tone="info"
      isBelowFilters
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={onClearFilters && { label: t('noMatch.clear'), onPress: onClearFilters }}
    />
  );
}
