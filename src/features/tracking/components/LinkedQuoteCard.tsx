import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../../components/FailureBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useFailureToast } from '../../../components/useFailureToast';
import { formatPen } from '../../../lib/money';
import { QuotePickerSheet } from '../../quotes/components/QuotePickerSheet';
import { useQuoteLabels } from '../../quotes/useQuoteLabels';
import { useGetLinkedQuoteQuery, useSaveQuoteLinkMutation } from '../trackingApi';
import { LinkCard } from './LinkCard';

interface LinkedQuoteCardProps {
  shipmentId: string;
  onOpenQuote: (quoteId: string) => void;
  onStartCalculation: () => void;
}

export function LinkedQuoteCard({
  shipmentId,
  onOpenQuote,
  onStartCalculation,
}: LinkedQuoteCardProps) {
  const { t } = useTranslation('tracking');
  const { formatName } = useQuoteLabels();
  const showFailure = useFailureToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: quote, error, refetch } = useGetLinkedQuoteQuery(shipmentId);
  const [saveLink] = useSaveQuoteLinkMutation();

  function linkQuote({ id: quoteId }: { id: string }): void {
    setIsPickerOpen(false);
    saveLink({ shipmentId, quoteId }).unwrap().catch(showFailure);
  }

  return (
    <>
      <FailureBanner error={error} onRetry={refetch} />
      {quote && (
        <LinkCard title={t('link.quote')} shipmentId={shipmentId}>
          <ListRow
            icon={Link}
            title={formatName(quote)}
            subtitle={formatPen(quote.totalCostPen)}
            onPress={() => onOpenQuote(quote.id)}
          />
        </LinkCard>
      )}
      {quote === null && (
        <ListCard>
          <ListRow
            icon={Link}
            title={t('link.addQuote')}
            subtitle={t('link.addQuoteHint')}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListCard>
      )}
      <QuotePickerSheet
        isOpen={isPickerOpen}
        title={t('link.addQuote')}
        onSelect={linkQuote}
        onStartCalculation={onStartCalculation}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
