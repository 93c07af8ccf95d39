import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasPrice } from '../../product';
import { parsePenAmount, type ProductFormControl } from '../../productForm';
import { ToggleCard } from '../ToggleCard';

export function VisibilityCard({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('storefront');
  const { value: isVisible, onChange } = useController({ control, name: 'visible' }).field;
  const isPriced = useWatch({
    control,
    name: 'pricePen',
    compute: (text) => hasPrice(parsePenAmount(text) ?? '0'),
  });
  const pricedDescription = t(isVisible ? 'editor.visibleHint' : 'editor.hiddenHint');

  return (
    <ToggleCard
      label={t('editor.visible')}
      description={isPriced ? pricedDescription : t('products.needsPrice')}
      isOn={isVisible && isPriced}
      isDisabled={!isPriced}
      onChange={onChange}
    />
  );
}
