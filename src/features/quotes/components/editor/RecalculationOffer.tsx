import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { useSubmitDraft } from '../../../calculator/draft/useSubmitDraft';
import type { QuoteContent } from '../../../calculator/quoteInput';
import { selectCurrentRate } from '../../../exchange-rate/exchangeRateSlice';
import { formatRateInSoles } from '../../../exchange-rate/formatRateInSoles';
import type { QuoteFamily } from '../../quote';
import { usesRate } from '../../recalculateQuote';
import { RecalculationSheet } from './RecalculationSheet';

/** Renders inside the quote's calculator, since a recalculation includes the unsaved edits. */
export function RecalculationOffer({ family }: { family: QuoteFamily }) {
  const { t } = useTranslation('quotes');
  const currentRate = useSelector(selectCurrentRate);
  const submitDraft = useSubmitDraft();
  const [content, setContent] = useState<QuoteContent | null>(null);
  if (!currentRate || usesRate(family.quote, currentRate.rate)) return null;

  return (
    <>
      <Banner
        tone="info"
        icon={RefreshCw}
        message={t('recalculation.offer', {
          savedRate: formatRateInSoles(family.quote.input.rateUsed),
          currentRate: formatRateInSoles(currentRate.rate),
        })}
        action={{ label: t('recalculation.title'), onPress: () => submitDraft(setContent) }}
      />
      {content && (
        <RecalculationSheet
          family={family}
          content={content}
          rate={currentRate}
          onClose={() => setContent(null)}
        />
      )}
    </>
  );
}
