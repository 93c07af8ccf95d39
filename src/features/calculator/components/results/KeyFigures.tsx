import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { useFontScale } from '../../../../components/fontScale';
import { Stat, type StatProps } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatPen, formatPercent } from '../../../../lib/money';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import { useDraftEditor, useDraftValue, useTotalsValue } from '../../draft/DraftProvider';
import { useSubmission } from '../../draft/SubmissionProvider';
import { isLoss } from '../../quoteResult';
import { useIsNarrowBar } from './useIsNarrowBar';

const MIN_WIDTH = 150;

function MissingResultMessage() {
  const { t } = useTranslation('calculator');
  const { selectParsedDraft } = useDraftEditor();
  const fieldName = useSelector(
    (state: CalculatorRootState) => selectParsedDraft(state).invalidFields[0]?.name,
  );

  function getMessage(): string {
    if (!fieldName) {
      return t('bar.noRate');
    }
    return fieldName === 'quantity' || fieldName === 'unitPrice'
      ? t('bar.incomplete')
      : t('bar.invalid', { field: t(`fields.${fieldName}`) });
  }

  return (
    <Text variant="caption" color="onHeroMuted" flex={1}>
      {getMessage()}
    </Text>
  );
}

interface TotalStatProps extends Omit<StatProps, 'value'> {
  name: 'averageUnitCostPen' | 'totalCostPen' | 'marginPct';
}

function TotalStat({ name, ...statProps }: TotalStatProps) {
  const value = useTotalsValue((totals) => totals[name]);
  const format = name === 'marginPct' ? formatPercent : formatPen;
  return value ? <Stat isOnHero {...statProps} value={format(value)} /> : null;
}

function CostAndMargin() {
  const { t } = useTranslation('calculator');
  const margin = useTotalsValue(({ marginPct, hasPartialMargin }) => ({
    isKnown: marginPct !== null,
    isLoss: marginPct !== null && isLoss(marginPct),
    isPartial: hasPartialMargin,
  }));
  const hasOneItem = useDraftValue((draft) => draft.items.length === 1);
  const isNarrow = useIsNarrowBar();
  if (!margin) {
    return <MissingResultMessage />;
  }

  const valueVariant = isNarrow ? 'bodyStrong' : 'amount';
  const showsUnitCost = hasOneItem && margin.isKnown;
  const unitCostKey = isNarrow ? 'bar.perUnit' : 'figures.unitCost';
  return (
    <>
      <TotalStat
        name={showsUnitCost ? 'averageUnitCostPen' : 'totalCostPen'}
        label={t(showsUnitCost ? unitCostKey : 'figures.totalCost')}
        valueVariant={valueVariant}
        columnStyle={styles.costColumn}
      />
      <TotalStat
        name="marginPct"
        label={t(margin.isPartial ? 'figures.partialMargin' : 'figures.margin')}
        valueVariant={valueVariant}
        valueColor={margin.isLoss ? 'negativeOnHero' : 'onHero'}
        columnStyle={styles.marginColumn}
      />
    </>
  );
}

/** A tap shows the breakdown, or moves the focus to the invalid field that prevents a result. */
export function KeyFigures({ onShowBreakdown }: { onShowBreakdown: () => void }) {
  const { t } = useTranslation('calculator');
  const store = useStore<CalculatorRootState>();
  const { selectParsedDraft } = useDraftEditor();
  const { setRejectedFields } = useSubmission();
  const fontScale = useFontScale();

  function showDetails(): void {
    const { input, invalidFields } = selectParsedDraft(store.getState());
    if (input) {
      onShowBreakdown();
    } else {
      setRejectedFields(invalidFields);
    }
  }

  return (
    <Touchable
      label={null}
      accessibilityHint={t('bar.showBreakdown')}
      onPress={showDetails}
      style={[styles.button, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <CostAndMargin />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // minHeight is that of a Button, so the bar keeps its height in every state.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    columnGap: 8,
    minHeight: 50,
  },
  costColumn: { flex: 1 },
  marginColumn: { minWidth: '42%' },
});
