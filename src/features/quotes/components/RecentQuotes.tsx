import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../../components/FailureBanner';
import { SectionHeading } from '../../../components/Heading';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { useListRecentQuotesQuery } from '../quotesApi';
import { QuoteRow } from './QuoteRow';

interface RecentQuotesProps {
  onOpenQuote: (quoteId: string) => void;
  onShowAll: () => void;
}

export function RecentQuotes({ onOpenQuote, onShowAll }: RecentQuotesProps) {
  const { t } = useTranslation('quotes');
  const { data: quotes = [], error, isLoading, isSuccess, refetch } = useListRecentQuotesQuery();
  return (
    <>
      <SectionHeading
        title={t('recent.heading')}
        accessory={
          quotes.length > 0 && <TextButton label={t('recent.showAll')} onPress={onShowAll} />
        }
      />
      <FailureBanner error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton rowCount={2} />}
      {isSuccess && (
        <ListCard>
          {quotes.length === 0 && (
            <ListRow
              icon={ReceiptText}
              tone="neutral"
              title={t('recent.emptyTitle')}
              subtitle={t('recent.emptyMessage')}
            />
          )}
          {quotes.map((quote) => (
            <QuoteRow key={quote.id} quote={quote} onPress={() => onOpenQuote(quote.id)} />
          ))}
        </ListCard>
      )}
    </>
  );
}
