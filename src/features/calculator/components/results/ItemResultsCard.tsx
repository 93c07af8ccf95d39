import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../../components/AmountRow';
import { Box } from '../../../../components/Box';
import { SectionHeading } from '../../../../components/Heading';
import { ListCard } from '../../../../components/ListCard';
import { NumericText } from '../../../../components/NumericText';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { formatPen, formatPercent, formatQuantity, formatUsd } from '../../../../lib/money';
import { convertToUsd } from '../../convertToUsd';
import { getItemName } from '../../itemText';
import type { QuoteItemInput } from '../../quoteInput';
import { isLoss, type CalculatedQuote, type QuoteItemResult } from '../../quoteResult';
import { roundShares } from '../../roundShares';

/** Bounds the rows that render again after each keystroke. */
const COLLAPSED_ROW_COUNT = 5;

interface ItemResultRowProps {
  name: string;
  item: QuoteItemInput;
  itemResult: QuoteItemResult;
  shownSharePen: string;
  rateUsed: string;
}

function ItemResultRow({ name, item, itemResult, shownSharePen, rateUsed }: ItemResultRowProps) {
  const { t } = useTranslation('calculator');
  const { unitCostPen, marginUnitPen, marginPct } = itemResult;
  return (
    <Box accessible gap="xxs" paddingVertical="m">
      <AmountRow label={name} variant="bodyStrong" numberOfLines={2}>
        <NumericText variant="bodyStrong">{formatPen(shownSharePen)}</NumericText>
      </AmountRow>
      <SplitRow>
        <NumericText variant="caption">
          {t('itemResults.cost', {
            quantity: formatQuantity(item.quantity),
            cost: formatPen(unitCostPen),
          })}
        </NumericText>
        {marginPct !== null && (
          <NumericText variant="label" color={isLoss(marginPct) ? 'negative' : 'positive'}>
            {formatPercent(marginPct)}
          </NumericText>
        )}
      </SplitRow>
      {marginUnitPen ? (
        <NumericText variant="caption">
          {t(isLoss(marginUnitPen) ? 'itemResults.loss' : 'itemResults.profit', {
            pen: formatPen(marginUnitPen),
            usd: formatUsd(convertToUsd(marginUnitPen, rateUsed)),
          })}
        </NumericText>
      ) : (
        <Text variant="caption">{t('itemResults.noSalePrice')}</Text>
      )}
    </Box>
  );
}

export function ItemResultsCard({ input, result }: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  const [showsAll, setShowsAll] = useState(false);
  const shownShares = roundShares(
    result.items.map((item) => item.totalCostPen),
    result.totalCostPen,
  );
  const itemCount = input.items.length;
  const toggle = (
    <TextButton
      label={showsAll ? t('itemResults.showFewer') : t('itemResults.showAll', { itemCount })}
      onPress={() => setShowsAll(!showsAll)}
    />
  );

  function renderRow(item: QuoteItemInput, index: number) {
    const itemResult = result.items[index];
    const shownSharePen = shownShares[index];
    return itemResult && shownSharePen ? (
      <ItemResultRow
        key={index}
        name={getItemName(t, item, index)}
        item={item}
        itemResult={itemResult}
        shownSharePen={shownSharePen}
        rateUsed={input.rateUsed}
      />
    ) : null;
  }

  return (
    <>
      <SectionHeading
        title={t('itemResults.heading')}
        accessory={itemCount > COLLAPSED_ROW_COUNT && toggle}
      />
      <ListCard>
        {input.items.slice(0, showsAll ? itemCount : COLLAPSED_ROW_COUNT).map(renderRow)}
        <Text variant="caption" paddingVertical="m">
          {t(`itemResults.freightBasis.${result.freightBasis}`)}
        </Text>
      </ListCard>
    </>
  );
}
