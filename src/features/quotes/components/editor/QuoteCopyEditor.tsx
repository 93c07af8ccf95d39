import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { calculateQuoteTotals } from '../../../calculator/calculateQuote';
import { copyQuote, getCopyDraftKey, type CopyKind } from '../../copyQuote';
import { selectCurrentTerms } from '../../currentTerms';
import type { Quote } from '../../quote';
import { QuoteEditor, type QuoteEditorProps } from './QuoteEditor';

interface QuoteCopyEditorProps extends Pick<
  QuoteEditorProps,
  'onOpenGuide' | 'onSaved' | 'onScenarioCreated'
> {
  quote: Quote;
  kind: CopyKind;
}

/** Edits a new quote that starts as a copy of `quote`, at the current rate and tax regime. */
export function QuoteCopyEditor({ quote, kind, ...handlers }: QuoteCopyEditorProps) {
  const { t } = useTranslation('quotes');
  const terms = useSelector(selectCurrentTerms);
  const content = useMemo(() => copyQuote(quote, kind, terms), [quote, kind, terms]);
  return (
    <QuoteEditor
      {...handlers}
      draftKey={getCopyDraftKey(kind, quote.id)}
      initialContent={content}
      defaultRoute={calculateQuoteTotals(content.input).route}
      isCopy
      aboveForm={<Banner tone="info" message={t(`copyHints.${kind}`)} />}
    />
  );
}
