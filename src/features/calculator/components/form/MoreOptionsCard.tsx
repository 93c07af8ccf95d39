import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../../../components/Badge';
import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { Toggle } from '../../../../components/Toggle';
import { Touchable } from '../../../../components/Touchable';
import { formatExchangeRateInput } from '../../../../lib/money';
import { selectSettings } from '../../../settings/settingsSlice';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import type { Draft } from '../../draft/draft';
import type { FieldPath } from '../../draft/draftFields';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { changePaymentRate, changeRateOverride, getOnlyItemId } from '../../draft/editDraft';
import { useOnRejection } from '../../draft/SubmissionProvider';
import { MAX_NOTES_LENGTH } from '../../quoteInput';
import { ItemField, QuoteField } from './DraftFields';
import { CategoryField } from './ItemFields';

const OPTION_FIELD_NAMES = [
  'originChargesUsd',
  'localCostsPen',
  'sellingFeePct',
  'paymentExchangeRate',
  'rateOverride',
] as const;

function countOptionsInUse(draft: Draft): number {
  const onlyItem = draft.items.length === 1 ? draft.items[0] : undefined;
  return [
    ...OPTION_FIELD_NAMES.map((name) => draft[name]),
    draft.notes,
    draft.insuranceMode === 'uninsured',
    onlyItem?.unitWeightKg,
    onlyItem?.categoryId,
  ].filter(Boolean).length;
}

function isOptionField({ name }: FieldPath): boolean {
  return [...OPTION_FIELD_NAMES, 'unitWeightKg'].includes(name);
}

function UninsuredRow() {
  const { t } = useTranslation('calculator');
  const { changeDraft } = useDraftEditor();
  const { defaultInsurancePct } = useSelector(selectSettings);
  const insuranceMode = useDraftValue((draft) => draft.insuranceMode);

  function setIsUninsured(isUninsured: boolean): void {
    changeDraft({
      insuranceMode: isUninsured ? 'uninsured' : 'percent',
      // A declared amount must not be read as a percentage.
      ...(insuranceMode === 'amount' && { insuranceValue: defaultInsurancePct }),
    });
  }

  return (
    <ListRow
      title={t('options.uninsured')}
      subtitle={t('options.uninsuredHint')}
      accessory={
        <Toggle
          label={t('options.uninsured')}
          isOn={insuranceMode === 'uninsured'}
          onChange={setIsUninsured}
        />
      }
    />
  );
}

function ExchangeRateFields() {
  const { t } = useTranslation('calculator');
  const { selectTerms } = useDraftEditor();
  const baseRate = useSelector((state: CalculatorRootState) => selectTerms(state).rateUsed);
  const placeholder = baseRate ? formatExchangeRateInput(baseRate) : undefined;
  return (
    <>
      <QuoteField
        name="paymentExchangeRate"
        hint={t('options.paymentRateHint')}
        placeholder={placeholder}
        applyText={changePaymentRate}
      />
      <QuoteField
        name="rateOverride"
        hint={t('options.rateOverrideHint')}
        placeholder={placeholder}
        applyText={(draft, text) => changeRateOverride(draft, text, baseRate)}
      />
    </>
  );
}

function NotesField() {
  const { t } = useTranslation('calculator');
  const { changeDraft } = useDraftEditor();
  const value = useDraftValue((draft) => draft.notes);
  return (
    <TextField
      label={t('fields.notes')}
      multiline
      maxLength={MAX_NOTES_LENGTH}
      value={value}
      onChangeText={(notes) => changeDraft({ notes })}
    />
  );
}

function OptionFields() {
  const { t } = useTranslation('calculator');
  const { route } = useDraftEditor();
  const onlyItemId = useDraftValue(getOnlyItemId);
  return (
    <Box gap="m" paddingBottom="l">
      <QuoteField name="originChargesUsd" termId="fob" hint={t('options.originChargesHint')} />
      <QuoteField name="localCostsPen" termId="clearanceFee" hint={t('options.localCostsHint')} />
      <QuoteField name="sellingFeePct" hint={t('options.sellingFeeHint')} />
      <ExchangeRateFields />
      {onlyItemId !== null && (
        <ItemField itemId={onlyItemId} name="unitWeightKg" hint={t('options.weightHint')} />
      )}
      <NotesField />
      {route === 'simplified' && <UninsuredRow />}
      {onlyItemId !== null && <CategoryField itemId={onlyItemId} />}
    </Box>
  );
}

function OptionCountBadge() {
  const { t } = useTranslation('calculator');
  const optionCount = useDraftValue(countOptionsInUse);
  return optionCount > 0 && <Badge label={t('options.inUse', { optionCount })} />;
}

/** Keeps the rare inputs behind one row. */
export function MoreOptionsCard() {
  const { t } = useTranslation('calculator');
  const [isExpanded, setIsExpanded] = useState(false);
  useOnRejection((field) => {
    if (isOptionField(field)) {
      setIsExpanded(true);
    }
  });

  return (
    <Card paddingVertical="none" gap="none">
      <Touchable
        label={t('options.heading')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Box flexDirection="row" alignItems="center" gap="m" minHeight={56} paddingVertical="s">
          <Icon icon={SlidersHorizontal} color="primary" size={18} />
          <SplitRow flex={1}>
            <Text variant="bodyStrong">{t('options.heading')}</Text>
            <OptionCountBadge />
          </SplitRow>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
        </Box>
      </Touchable>
      {isExpanded && <OptionFields />}
    </Card>
  );
}
