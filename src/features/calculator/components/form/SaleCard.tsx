import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { useDraftValue } from '../../draft/DraftProvider';
import { getOnlyItemId } from '../../draft/editDraft';
import { isBlankText } from '../../draft/fieldKinds';
import { ItemField } from './DraftFields';
import { PriceSolver } from './PriceSolver';

const DEFAULT_TARGET_MARGIN_PCT = '30';

function PricedItemCount() {
  const { t } = useTranslation('calculator');
  const counts = useDraftValue(({ items }) => ({
    pricedCount: items.filter((item) => !isBlankText(item.salePricePen)).length,
    itemCount: items.length,
  }));
  return <Text color="textMuted">{t('sale.pricedCount', counts)}</Text>;
}

function PriceSolverButton() {
  const { t } = useTranslation('calculator');
  const [isOpen, setIsOpen] = useState(false);
  const [targetText, setTargetText] = useState(DEFAULT_TARGET_MARGIN_PCT);
  return (
    <>
      <TextButton label={t('solver.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('solver.title')} onClose={() => setIsOpen(false)}>
        <PriceSolver
          targetText={targetText}
          onChangeTarget={setTargetText}
          onApplied={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

export function SaleCard() {
  const { t } = useTranslation('calculator');
  const onlyItemId = useDraftValue(getOnlyItemId);
  return (
    <Card>
      <CardHeading title={t('sale.heading')} accessory={<PriceSolverButton />} />
      {onlyItemId === null ? (
        <PricedItemCount />
      ) : (
        <ItemField itemId={onlyItemId} name="salePricePen" label={t('sale.price')} />
      )}
    </Card>
  );
}
