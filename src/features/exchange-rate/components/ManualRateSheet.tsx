import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Sheet, type SheetProps } from '../../../components/Sheet';
import { ValueForm } from '../../../components/ValueForm';
import { CURRENCY_SYMBOLS, formatExchangeRateInput, parseExchangeRate } from '../../../lib/money';
import { useAppDispatch } from '../../../state/thunk';
import { selectCurrentRate } from '../exchangeRateSlice';
import { saveManualRate } from '../rateThunks';

export function ManualRateSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation('exchangeRate');
  const dispatch = useAppDispatch();
  const currentRate = useSelector(selectCurrentRate);

  async function saveRate(rate: string): Promise<void> {
    await dispatch(saveManualRate(rate));
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('manual.label')} onClose={onClose}>
      <ValueForm
        label={t('field.label')}
        prefix={CURRENCY_SYMBOLS.PEN}
        autoFocus
        initialText={currentRate ? formatExchangeRateInput(currentRate.rate) : ''}
        parseValue={parseExchangeRate}
        invalidMessage={t('field.invalid')}
        getHint={() => t('field.hint')}
        submitLabel={t('manual.submit')}
        onSubmit={saveRate}
      />
    </Sheet>
  );
}
