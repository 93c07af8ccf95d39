import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { SectionHeading } from '../../../../components/Heading';
import { useDateFormat } from '../../../../i18n/useDateFormat';
import { capitalizeText } from '../../../../lib/text/capitalizeText';
import type { HeadingItem, HistoryItem } from '../../historyItems';
import { DeletableQuoteRow } from '../DeletableQuoteRow';

function PeriodHeading({ id, period }: HeadingItem) {
  const { t } = useTranslation('quotes');
  const { formatDate } = useDateFormat();
  const title =
    period === 'month'
      ? capitalizeText(formatDate(id, 'monthWithYear'))
      : t(`history.periods.${period}`);
  return (
    <Box paddingVertical="m">
      <SectionHeading title={title} />
    </Box>
  );
}

interface HistoryRowProps {
  item: HistoryItem;
  onOpenQuote: (quoteId: string) => void;
}

export function HistoryRow({ item, onOpenQuote }: HistoryRowProps) {
  if (item.type === 'heading') return <PeriodHeading {...item} />;
  return <DeletableQuoteRow item={item} isNested={item.type === 'scenario'} onOpen={onOpenQuote} />;
}
