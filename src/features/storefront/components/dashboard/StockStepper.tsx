import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { NumericText } from '../../../../components/NumericText';
import { Touchable } from '../../../../components/Touchable';
import { formatQuantity } from '../../../../lib/money';
import type { Product } from '../../../../services/StorefrontApi';
import { MIN_TOUCH_SIZE } from '../../../../theme/theme';

interface StockStepperProps {
  product: Product;
  onAdjust: (difference: number) => void;
}

/** Every tap counts. Plus also undoes a mistaken minus. */
export function StockStepper({ product: { name, stock }, onAdjust }: StockStepperProps) {
  const { t } = useTranslation('storefront');
  const isSoldOut = stock === 0;

  return (
    <Box flexDirection="row" alignItems="center" alignSelf="flex-start" maxWidth="100%">
      <Box
        borderRadius="pill"
        backgroundColor={isSoldOut ? 'warningMuted' : 'surfaceMuted'}
        style={styles.track}
      />
      <Touchable
        label={t('products.decreaseStock', { name })}
        onPress={() => onAdjust(-1)}
        disabled={isSoldOut}
        style={styles.button}
      >
        <Icon icon={Minus} size={16} />
      </Touchable>
      <NumericText
        variant="label"
        color={isSoldOut ? 'warning' : 'text'}
        textAlign="center"
        flexShrink={1}
        aria-live="polite"
      >
        {isSoldOut ? t('products.soldOut') : t('products.stock', { stock: formatQuantity(stock) })}
      </NumericText>
      <Touchable
        label={t('products.increaseStock', { name })}
        onPress={() => onAdjust(1)}
        style={styles.button}
      >
        <Icon icon={Plus} size={16} />
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  // The track is drawn thinner than the buttons' touch targets.
  track: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
