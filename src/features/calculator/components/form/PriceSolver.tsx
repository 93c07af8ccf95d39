import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useToast } from '../../../../components/Toast';
import { formatMoney, formatPen, formatPercent, parsePercent } from '../../../../lib/money';
import { useDraftEditor } from '../../draft/DraftProvider';
import { applySalePrices, restoreSalePrices } from '../../draft/editDraft';
import type { QuoteInput } from '../../quoteInput';
import { hasSalePrice } from '../../saleTerms';
import { solveMaxUnitPrice } from '../../solvers/solveMaxUnitPrice';
import { solveSalePrices } from '../../solvers/solveSalePrices';
import { NumberField } from './NumberField';
import { SalePriceList } from './SalePriceList';
import { SheetResult } from './SheetResult';

const TARGET_SEGMENTS = ['20', '30', '40', '50'].map((value) => ({
  value,
  label: formatPercent(value, 0),
}));

interface SolutionProps {
  input: QuoteInput;
  targetMarginPct: string;
}

function SalePriceSolution({
  input,
  targetMarginPct,
  onApplied,
}: SolutionProps & { onApplied: () => void }) {
  const { t } = useTranslation('calculator');
  const showToast = useToast();
  const { getDraft, changeDraft } = useDraftEditor();
  const prices = solveSalePrices(input, targetMarginPct);
  if (!prices?.some(Boolean)) {
    return <Banner tone="warning" message={t(prices ? 'solver.noCost' : 'solver.unreachable')} />;
  }
  const onlyPrice = prices.length === 1 ? prices[0] : null;

  const applyWithUndo = () => {
    const previousItems = getDraft().items;
    changeDraft(applySalePrices(getDraft(), prices));
    onApplied();
    showToast({
      message: t('solver.applied', { count: prices.length }),
      action: {
        label: t('undo', { ns: 'common' }),
        onPress: () => changeDraft(restoreSalePrices(getDraft(), previousItems)),
      },
    });
  };

  return (
    <>
      {onlyPrice ? (
        <SheetResult label={t('solver.salePrice')} value={formatPen(onlyPrice)} />
      ) : (
        <SalePriceList items={input.items} prices={prices} />
      )}
      <Button label={t('solver.apply', { count: prices.length })} onPress={applyWithUndo} />
    </>
  );
}

function SupplierPriceSolution({ input, targetMarginPct }: SolutionProps) {
  const { t } = useTranslation('calculator');
  const label = t('solver.supplierPrice');
  const salePricePen = input.items.find(hasSalePrice)?.salePricePen;
  if (!salePricePen) {
    return <SheetResult label={label} message={t('solver.needsSalePrice')} />;
  }
  const solution = solveMaxUnitPrice(input, targetMarginPct);
  const values = { price: formatPen(salePricePen) };
  return solution ? (
    <SheetResult
      label={label}
      value={formatMoney(solution.unitPrice, input.inputCurrency)}
      message={t(`solver.limitedBy.${solution.limitedBy}`, values)}
    />
  ) : (
    <SheetResult label={label} message={t('solver.noSupplierPrice', values)} />
  );
}

interface PriceSolverProps {
  targetText: string;
  onChangeTarget: (text: string) => void;
  onApplied: () => void;
}

/** Solves backwards from a target margin, for the selling price and the supplier's price. */
export function PriceSolver({ targetText, onChangeTarget, onApplied }: PriceSolverProps) {
  const { t } = useTranslation('calculator');
  const input = useSelector(useDraftEditor().selectInput);
  const targetMarginPct = parsePercent(targetText);
  if (!input) {
    return <Banner tone="info" message={t('solver.needsOrder')} />;
  }
  return (
    <>
      <NumberField
        label={t('solver.target')}
        hint={t('solver.targetHint')}
        kind="percent"
        isRequired
        getText={() => targetText}
        onChangeText={onChangeTarget}
      />
      <SegmentedControl
        label={t('solver.presets')}
        segments={TARGET_SEGMENTS}
        value={targetMarginPct ?? ''}
        onChange={onChangeTarget}
      />
      {targetMarginPct !== null && (
        <>
          <SalePriceSolution
            input={input}
            targetMarginPct={targetMarginPct}
            onApplied={onApplied}
          />
          {input.items.length === 1 && (
            <SupplierPriceSolution input={input} targetMarginPct={targetMarginPct} />
          )}
        </>
      )}
    </>
  );
}
