import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { QuotePickerSheet } from '../../../quotes/components/QuotePickerSheet';
import { quotesApi } from '../../../quotes/quotesApi';
import type { ProductFormControl } from '../../productForm';
import { listQuoteItemValues, type QuoteItemValues } from '../../quoteItems';
import { SourceQuote } from './SourceQuote';

interface SourceQuoteFieldProps {
  control: ProductFormControl;
  onSelectItem: (item: QuoteItemValues) => void;
  onStartCalculation: () => void;
}

export function SourceQuoteField({
  control,
  onSelectItem,
  onStartCalculation,
}: SourceQuoteFieldProps) {
  const { t } = useTranslation('storefront');
  const { value: quoteId, onChange } = useController({ control, name: 'sourceQuoteId' }).field;
  const [getQuote] = quotesApi.useLazyGetQuoteQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function selectQuote({ id }: { id: string }): Promise<void> {
    setIsPickerOpen(false);
    onChange(id);
    const { data: quote } = await getQuote(id);
    const [item, ...otherItems] = quote ? listQuoteItemValues(quote) : [];
    if (item && otherItems.length === 0) onSelectItem(item);
  }

  return (
    <>
      {quoteId ? (
        <SourceQuote quoteId={quoteId} onSelectItem={onSelectItem} onRemove={() => onChange('')} />
      ) : (
        <Button
          variant="tonal"
          size="small"
          icon={FileText}
          label={t('sourceQuote.choose')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <QuotePickerSheet
        isOpen={isPickerOpen}
        title={t('sourceQuote.title')}
        onSelect={selectQuote}
        onStartCalculation={onStartCalculation}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
