import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { FailureState } from '../../../components/FailureState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';

interface UnavailableQuoteScreenProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  onBack: () => void;
}

/** Shows why `query` has no quote: it is loading, it failed, or the quote was deleted. */
export function UnavailableQuoteScreen({ query, onBack }: UnavailableQuoteScreenProps) {
  const { t } = useTranslation(['quotes', 'common']);

  function renderState() {
    if (query.isFetching) return <ListSkeleton />;
    if (query.error) {
      return <FailureState error={query.error} onRetry={query.refetch} />;
    }
    return (
      <EmptyState
        icons={[SearchX, ReceiptText]}
        tone="info"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:back'), onPress: onBack }}
      />
    );
  }

  return <Screen>{renderState()}</Screen>;
}
