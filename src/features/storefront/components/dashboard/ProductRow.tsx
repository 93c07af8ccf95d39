import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Divider } from '../../../../components/Divider';
import { useIsLargeText } from '../../../../components/fontScale';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import { useToast } from '../../../../components/Toast';
import { Toggle } from '../../../../components/Toggle';
import { Touchable } from '../../../../components/Touchable';
import { useFailureMessage } from '../../../../i18n/useFailureMessage';
import { formatPen, formatPercent } from '../../../../lib/money';
import type { Product } from '../../../../services/StorefrontApi';
import { useAppDispatch } from '../../../../state/thunk';
import { MIN_TOUCH_SIZE } from '../../../../theme/theme';
import { isLoss } from '../../../calculator/quoteResult';
import { adjustStock, setProductVisible } from '../../pendingChangesSlice';
import { hasPrice } from '../../product';
import { useProductMargin } from '../../useProductMargin';
import { Thumbnail } from '../photos/Thumbnail';
import { ProductRowLayout } from './ProductRowLayout';
import { StockStepper } from './StockStepper';

const THUMBNAIL_SIZE = 72;

interface ProductSummaryProps {
  product: Product;
  unitCostPen: string | null;
}

function ProductSummary({ product: { name, pricePen }, unitCostPen }: ProductSummaryProps) {
  const { t } = useTranslation('storefront');
  const isLargeText = useIsLargeText();
  const margin = useProductMargin(pricePen, unitCostPen);
  return (
    <Box minHeight={MIN_TOUCH_SIZE}>
      <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
        {name}
      </Text>
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        <NumericText variant="caption" flexShrink={1}>
          {hasPrice(pricePen) ? formatPen(pricePen) : t('products.needsPrice')}
        </NumericText>
        {margin && (
          <NumericText
            variant="label"
            flexShrink={1}
            color={isLoss(margin.percent) ? 'negative' : 'positive'}
          >
            {t('products.margin', { percent: formatPercent(margin.percent, 0) })}
          </NumericText>
        )}
      </Box>
    </Box>
  );
}

interface ProductRowProps extends ProductSummaryProps {
  isFirst: boolean;
  isLast: boolean;
  onOpen: (productId: string) => void;
}

/** The rows draw one card between them, which lets the list virtualize each row. */
export const ProductRow = memo(function ProductRow({
  product,
  unitCostPen,
  isFirst,
  isLast,
  onOpen,
}: ProductRowProps) {
  const { t } = useTranslation('storefront');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  const { id, name, photos, pricePen, visible } = product;
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';

  function showFailure(error: unknown): void {
    showToast({ message: t('products.changeFailed', { name, reason: getFailureMessage(error) }) });
  }

  return (
    <Box
      paddingHorizontal="l"
      backgroundColor="surface"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider />}
      <ProductRowLayout
        photo={
          <Touchable
            label={null}
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={() => onOpen(id)}
          >
            <Thumbnail size={THUMBNAIL_SIZE} photoId={photos[0]} />
          </Touchable>
        }
        summary={
          <Touchable label={null} onPress={() => onOpen(id)} style={{ flex: 1 }}>
            <ProductSummary product={product} unitCostPen={unitCostPen} />
          </Touchable>
        }
        stepper={
          <StockStepper
            product={product}
            onAdjust={(difference) =>
              void dispatch(adjustStock(product, difference)).catch(showFailure)
            }
          />
        }
        toggle={
          <Toggle
            label={t('products.visible', { name })}
            isOn={visible}
            isDisabled={!hasPrice(pricePen)}
            onChange={(isOn) => void dispatch(setProductVisible(product, isOn)).catch(showFailure)}
          />
        }
      />
    </Box>
  );
});
