import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { FailureBanner } from '../../../../components/FailureBanner';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useToast } from '../../../../components/Toast';
import { useNow } from '../../../../services/useNow';
import { useAppDispatch } from '../../../../state/thunk';
import { discardDraft } from '../../../calculator/draft/draftsSlice';
import type { QuoteContent } from '../../../calculator/quoteInput';
import type { RateSnapshot } from '../../../exchange-rate/rateSnapshot';
import { findSaveRejection, type QuoteFamily } from '../../quote';
import { writeQuotes } from '../../quoteThunks';
import { recalculateQuote, recalculateScenarios } from '../../recalculateQuote';
import { RecalculationChanges } from './RecalculationChanges';

interface RecalculationSheetProps {
  family: QuoteFamily;
  /** The quote as its calculator shows it. */
  content: QuoteContent;
  rate: RateSnapshot;
  onClose: () => void;
}

/** Open while it is mounted. Nothing is written until the user confirms. */
export function RecalculationSheet({ family, content, rate, onClose }: RecalculationSheetProps) {
  const { t } = useTranslation('quotes');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const [saveError, setSaveError] = useState<unknown>(null);
  const quote = recalculateQuote({ ...family.quote, ...content }, rate, now);
  const scenarios = recalculateScenarios(family, rate, now);
  const rejection = findSaveRejection(quote.input);

  async function saveRecalculation(): Promise<void> {
    await dispatch(writeQuotes([quote, ...scenarios], quote.id));
    dispatch(discardDraft(quote.id));
    onClose();
    showToast({ message: t('saved.quote') });
  }

  const footer = rejection ? (
    <Banner tone="negative" message={t(`rejections.${rejection}`)} />
  ) : (
    <>
      {scenarios.length > 0 && (
        <Text variant="caption">{t('recalculation.scenarios', { count: scenarios.length })}</Text>
      )}
      <FailureBanner error={saveError} />
      <Button
        label={t('recalculation.confirm')}
        onPress={() => saveRecalculation().catch(setSaveError)}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('recalculation.title')} footer={footer} onClose={onClose}>
      <RecalculationChanges previousInput={content.input} input={quote.input} />
    </Sheet>
  );
}
