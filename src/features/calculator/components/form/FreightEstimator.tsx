import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button } from '../../../../components/Button';
import { FieldRow } from '../../../../components/FieldRow';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { formatAmount, formatUsd } from '../../../../lib/money';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import { useDraftEditor } from '../../draft/DraftProvider';
import { formatFieldValue } from '../../draft/fieldKinds';
import {
  FREIGHT_FIELD_KINDS,
  parseFreightForm,
  type FreightForm,
} from '../../draft/parseFreightForm';
import { DEFAULT_VOLUMETRIC_DIVISOR, estimateFreight } from '../../estimateFreight';
import { measureItems } from '../../measureItems';
import { NumberField } from './NumberField';
import { SheetResult } from './SheetResult';

const INITIAL_FORM: FreightForm = {
  pricePerKgUsd: '',
  actualWeightKg: '',
  lengthCm: '',
  widthCm: '',
  heightCm: '',
  volumetricDivisor: String(DEFAULT_VOLUMETRIC_DIVISOR),
};

/** A button that opens the estimator. Its fields keep their text while the sheet is closed. */
export function FreightEstimator() {
  const { t } = useTranslation('calculator');
  const store = useStore<CalculatorRootState>();
  const { changeDraft, selectInput } = useDraftEditor();
  const [isOpen, setIsOpen] = useState(false);
  const [form, setForm] = useState(INITIAL_FORM);
  const [prefilledWeightKg, setPrefilledWeightKg] = useState('');
  const estimateInput = parseFreightForm(form);
  const estimate = estimateInput && estimateFreight(estimateInput);

  /** The weight follows the order's items unless the user has typed another one. */
  function openSheet(): void {
    if (form.actualWeightKg === '' || form.actualWeightKg === prefilledWeightKg) {
      const { weightKg } = measureItems(selectInput(store.getState())?.items ?? []);
      const actualWeightKg = weightKg.gt(0) ? weightKg.toFixed() : '';
      setPrefilledWeightKg(actualWeightKg);
      setForm({ ...form, actualWeightKg });
    }
    setIsOpen(true);
  }

  function applyEstimate(): void {
    changeDraft({ freightUsd: formatFieldValue('USD', estimate?.freightUsd) });
    setIsOpen(false);
  }

  function renderField(name: keyof FreightForm, hint?: string) {
    return (
      <NumberField
        label={t(`freight.${name}`)}
        hint={hint}
        kind={FREIGHT_FIELD_KINDS[name]}
        getText={() => form[name]}
        onChangeText={(text) => setForm((current) => ({ ...current, [name]: text }))}
      />
    );
  }

  return (
    <>
      <TextButton label={t('freight.title')} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        title={t('freight.title')}
        footer={
          <Button label={t('freight.apply')} isDisabled={!estimate} onPress={applyEstimate} />
        }
        onClose={() => setIsOpen(false)}
      >
        <FieldRow>
          {renderField('pricePerKgUsd')}
          {renderField('actualWeightKg')}
        </FieldRow>
        <Text variant="label">{t('freight.dimensions')}</Text>
        <FieldRow minWidths={[96, 96, 96]}>
          {renderField('lengthCm')}
          {renderField('widthCm')}
          {renderField('heightCm')}
        </FieldRow>
        {renderField('volumetricDivisor', t('freight.divisorHint'))}
        {estimate ? (
          <SheetResult
            label={t('freight.result')}
            value={formatUsd(estimate.freightUsd)}
            message={t(`freight.basis.${estimate.weightBasis}`, {
              weight: formatAmount(estimate.chargeableWeightKg),
            })}
          />
        ) : (
          <SheetResult label={t('freight.result')} message={t('freight.incomplete')} />
        )}
      </Sheet>
    </>
  );
}
