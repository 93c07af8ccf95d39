import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { NumericText } from '../../../../components/NumericText';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatPen, type Currency } from '../../../../lib/money';
import type { DraftItem } from '../../draft/draft';
import { isFilledItem, parseItem } from '../../draft/parseDraft';
import { formatOrderLine, getItemName } from '../../itemText';

interface ItemRowProps {
  item: DraftItem;
  currency: Currency;
  index: number;
  onExpand: (itemId: number) => void;
}

/** A collapsed item. */
export const ItemRow = memo(function ItemRow({ item, currency, index, onExpand }: ItemRowProps) {
  const { t } = useTranslation('calculator');
  const { input, invalidFields } = parseItem(item, currency);
  const name = getItemName(t, item, index);
  const validInput = invalidFields.length === 0 ? input : null;
  const detail = validInput ? formatOrderLine(validInput, currency) : t('items.incomplete');

  return (
    <Touchable label={null} aria-expanded={false} onPress={() => onExpand(item.id)}>
      <Box
        flexDirection="row"
        alignItems="center"
        gap="s"
        minHeight={56}
        paddingHorizontal="m"
        paddingVertical="s"
        borderRadius="field"
        backgroundColor="background"
      >
        <Box flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <SplitRow rowGap="none">
            <NumericText
              variant="caption"
              flexShrink={1}
              color={!validInput && isFilledItem(item) ? 'negative' : 'textMuted'}
            >
              {detail}
            </NumericText>
            {validInput?.salePricePen !== undefined && (
              <NumericText variant="caption" flexShrink={1}>
                {t('items.salePrice', { price: formatPen(validInput.salePricePen) })}
              </NumericText>
            )}
          </SplitRow>
        </Box>
        <Icon icon={ChevronDown} color="textMuted" size={18} />
      </Box>
    </Touchable>
  );
});
