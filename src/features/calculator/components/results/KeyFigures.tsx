import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { Stat } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { formatPen, formatPercent } from '../../../../lib/money';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { useSubmission } from '../../draft/SubmissionProvider';
import { isLoss } from '../../quoteResult';

const MIN_WIDTH = 150;
/** On a narrower screen, two large figures do not fit beside the button. */
const LARGE_FIGURES_MIN_SCREEN_WIDTH = 384;

function BarButton({
  children,
  ...touchableProps
}: Pick<TouchableProps, 'accessibilityHint' | 'onPress'> & { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      label={null}
      {...touchableProps}
      style={[styles.button, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      {children}
    </Touchable>
  );
}

/** Says why there is no result. A tap moves the focus to the field that is in the way. */
function MissingResult() {
  const { t } = useTranslation('calculator');
  const { selectParsedDraft } = useDraftEditor();
  const { setRejectedFields } = useSubmission();
  const { invalidFields } = useSelector(selectParsedDraft);
  const [field] = invalidFields;

  let message: string = t('bar.noRate');
  if (field) {
    const isOrderField = field.name === 'quantity' || field.name === 'unitPrice';
    message = isOrderField
      ? t('bar.incomplete')
      : t('bar.invalid', { field: t(`fields.${field.name}`) });
  }
  return (
    <BarButton onPress={() => setRejectedFields(invalidFields)}>
      <Text variant="caption" color="onHeroMuted" flexShrink={1}>
        {message}
      </Text>
    </BarButton>
  );
}

/** The cost and the margin, rendered in the same frame as the keystroke that changes them. */
export function KeyFigures({ onShowBreakdown }: { onShowBreakdown: () => void }) {
  const { t } = useTranslation('calculator');
  const totals = useSelector(useDraftEditor().selectTotals);
  const hasOneItem = useDraftValue((draft) => draft.items.length === 1);
  const { width, fontScale } = useWindowDimensions();
  const valueVariant = width / fontScale < LARGE_FIGURES_MIN_SCREEN_WIDTH ? 'bodyStrong' : 'amount';
  if (!totals) {
    return <MissingResult />;
  }

  const { marginPct } = totals;
  const cost =
    hasOneItem && marginPct
      ? { label: t('figures.unitCost'), value: formatPen(totals.averageUnitCostPen) }
      : { label: t('figures.totalCost'), value: formatPen(totals.totalCostPen) };
  const figures: ComponentProps<typeof Stat>[] = [cost];
  if (marginPct) {
    figures.push({
      label: t(totals.hasPartialMargin ? 'figures.partialMargin' : 'figures.margin'),
      value: formatPercent(marginPct),
      valueColor: isLoss(marginPct) ? 'negativeOnHero' : 'onHero',
    });
  }

  return (
    <BarButton accessibilityHint={t('bar.showBreakdown')} onPress={onShowBreakdown}>
      {figures.map((figure) => (
        <Stat key={figure.label} isOnHero valueVariant={valueVariant} {...figure} />
      ))}
    </BarButton>
  );
}

const styles = StyleSheet.create({
  // minHeight is that of a Button, so the bar keeps its height in every state.
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    columnGap: 16,
    minHeight: 50,
  },
});
