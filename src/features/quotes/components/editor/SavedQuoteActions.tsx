import Factory from 'lucide-react-native/icons/factory';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { getQuoteKind, type Quote } from '../../quote';
import { useDeleteQuote } from '../../useDeleteQuote';

interface SavedQuoteActionsProps {
  quote: Quote;
  onQuoteAnotherSupplier: () => void;
  onDeleted: () => void;
}

export function SavedQuoteActions({
  quote,
  onQuoteAnotherSupplier,
  onDeleted,
}: SavedQuoteActionsProps) {
  const { t } = useTranslation('quotes');
  const deleteQuote = useDeleteQuote();
  const kind = getQuoteKind(quote);
  return (
    <ListCard>
      {kind === 'quote' && (
        <ListRow
          icon={Factory}
          title={t('copy.anotherSupplier')}
          onPress={onQuoteAnotherSupplier}
        />
      )}
      <ListRow
        icon={Trash}
        tone="negative"
        title={t(`delete.${kind}`)}
        onPress={async () => {
          if (await deleteQuote(quote)) onDeleted();
        }}
      />
    </ListCard>
  );
}
