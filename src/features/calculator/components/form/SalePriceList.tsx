import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AmountRow } from '../../../../components/AmountRow';
import { Box } from '../../../../components/Box';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import { formatPen } from '../../../../lib/money';
import { getItemName } from '../../itemText';
import type { QuoteItemInput } from '../../quoteInput';

/** Of the window's height. It keeps the sheet's button in view under a long order. */
const MAX_HEIGHT_FRACTION = 0.3;

interface SalePriceListProps {
  items: readonly QuoteItemInput[];
  /** In the order of `items`. */
  prices: readonly (string | null)[];
}

export function SalePriceList({ items, prices }: SalePriceListProps) {
  const { t } = useTranslation('calculator');
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Box maxHeight={maxHeight} borderRadius="field" backgroundColor="background">
      <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0}>
        <Box gap="s" padding="l">
          <Text variant="caption">{t('solver.salePrice')}</Text>
          {items.map((item, index) => (
            <AmountRow key={index} label={getItemName(t, item, index)} numberOfLines={2}>
              <NumericText variant="bodyStrong" color="primary">
                {prices[index] ? formatPen(prices[index]) : '—'}
              </NumericText>
            </AmountRow>
          ))}
        </Box>
      </ScrollView>
    </Box>
  );
}
