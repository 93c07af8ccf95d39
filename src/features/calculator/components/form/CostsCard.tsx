import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { FieldRow } from '../../../../components/FieldRow';
import { CardHeading } from '../../../../components/Heading';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { QuoteField } from './DraftFields';
import { FreightEstimator } from './FreightEstimator';

/** The second field of a row also holds a mode selector. */
const FIELD_MIN_WIDTHS = [124, 174];

function ModeSelector({ name }: { name: 'commissionMode' | 'insuranceMode' }) {
  const { t } = useTranslation('calculator');
  const { changeDraft } = useDraftEditor();
  const value = useDraftValue((draft) => draft[name]);
  const segments = [
    { value: 'percent', label: '%', accessibilityLabel: t(`${name}.percent`) },
    { value: 'amount', label: '$', accessibilityLabel: t(`${name}.amount`) },
  ] as const;
  return (
    <SegmentedControl
      size="compact"
      label={t(`${name}.label`)}
      segments={segments}
      value={value}
      onChange={(mode) => changeDraft({ [name]: mode })}
    />
  );
}

function InsuranceField() {
  const { t } = useTranslation('calculator');
  const isUninsured = useDraftValue((draft) => draft.insuranceMode === 'uninsured');
  return isUninsured ? (
    <QuoteField name="insuranceValue" termId="insurance" label={t('fields.notionalInsurance')} />
  ) : (
    <QuoteField
      name="insuranceValue"
      termId="insurance"
      accessory={<ModeSelector name="insuranceMode" />}
    />
  );
}

export function CostsCard() {
  const { t } = useTranslation('calculator');
  const { route } = useDraftEditor();
  return (
    <Card>
      <CardHeading title={t('costsHeading')} accessory={<FreightEstimator />} />
      <FieldRow minWidths={FIELD_MIN_WIDTHS}>
        <QuoteField name="freightUsd" termId="freight" />
        {route === 'simplified' && <InsuranceField />}
      </FieldRow>
      <FieldRow minWidths={FIELD_MIN_WIDTHS}>
        <QuoteField name="otherCostsUsd" />
        <QuoteField name="commissionValue" accessory={<ModeSelector name="commissionMode" />} />
      </FieldRow>
    </Card>
  );
}
