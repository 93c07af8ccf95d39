import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { ValueForm } from '../../../components/ValueForm';
import { CURRENCY_SYMBOLS, formatExchangeRateInput, parseExchangeRate } from '../../../lib/money';
import { selectRateHistory } from '../../exchange-rate/exchangeRateSlice';
import { formatRateInSoles } from '../../exchange-rate/formatRateInSoles';
import { isConditionMet, isSameCondition, type AlertCondition } from '../rateAlert';

const DIRECTIONS = ['below', 'above'] as const;

interface AlertFormProps {
  initialCondition?: AlertCondition;
  otherConditions: readonly AlertCondition[];
  submitLabel: string;
  onSubmit: (condition: AlertCondition) => Promise<unknown>;
}

export function AlertForm({
  initialCondition,
  otherConditions,
  submitLabel,
  onSubmit,
}: AlertFormProps) {
  const { t } = useTranslation(['rateAlerts', 'exchangeRate']);
  const officialRate = useSelector(selectRateHistory).at(-1)?.rate;
  const [direction, setDirection] = useState(initialCondition?.direction ?? 'below');

  function validateThreshold(threshold: string): string | undefined {
    const isDuplicate = otherConditions.some((other) =>
      isSameCondition(other, { direction, threshold }),
    );
    return isDuplicate ? t('duplicate') : undefined;
  }

  function getHint(threshold: string | null): string | undefined {
    if (officialRate === undefined) return undefined;
    const isMet = threshold !== null && isConditionMet({ direction, threshold }, officialRate);
    return isMet ? t('alreadyMet') : t('currentRate', { rate: formatRateInSoles(officialRate) });
  }

  return (
    <>
      <SegmentedControl
        label={t('direction.label')}
        segments={DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <ValueForm
        label={t('threshold')}
        prefix={CURRENCY_SYMBOLS.PEN}
        initialText={initialCondition ? formatExchangeRateInput(initialCondition.threshold) : ''}
        parseValue={parseExchangeRate}
        invalidMessage={t('exchangeRate:field.invalid')}
        validateValue={validateThreshold}
        getHint={getHint}
        submitLabel={submitLabel}
        onSubmit={(threshold) => onSubmit({ direction, threshold })}
      />
    </>
  );
}
