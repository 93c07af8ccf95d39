import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Text } from '../../../../components/Text';
import { formatAmount, formatExchangeRate, formatPen } from '../../../../lib/money';
import { Decimal, roundToCent } from '../../../calculator/decimal';
import type { QuoteInput } from '../../../calculator/quoteInput';
import type { Row } from '../../figureTable';
import { calculateVariant, type Variant } from '../../scenarios/variant';
import { buildResultRows } from '../../scenarios/variantRows';
import { VariantTable } from '../table/VariantTable';

const COST_CHANGES = { [-1]: 'lower', 0: 'equal', 1: 'higher' } as const;

function getShownCost({ totals }: Variant): Decimal {
  return roundToCent(new Decimal(totals.totalCostPen));
}

interface RecalculationChangesProps {
  previousInput: QuoteInput;
  input: QuoteInput;
}

export function RecalculationChanges({ previousInput, input }: RecalculationChangesProps) {
  const { t } = useTranslation(['quotes', 'calculator']);
  const before = calculateVariant(t('recalculation.before'), previousInput);
  const after = calculateVariant(t('recalculation.after'), input);
  const variants = [before, after];
  const costChangePen = getShownCost(after).minus(getShownCost(before));
  const { route } = after.totals;
  const rows: Row[] = [
    {
      id: 'rate',
      cells: variants.map((variant) => ({
        text: formatExchangeRate(variant.input.rateUsed),
        isChanged: variant === after,
      })),
    },
    { id: 'fob', cells: variants.map(({ totals }) => ({ text: formatAmount(totals.fobUsd) })) },
    {
      id: 'route',
      cells: variants.map(({ totals }) => ({
        text: t(`calculator:routes.${totals.route}`),
        isChanged: totals.route !== before.totals.route,
      })),
    },
    ...buildResultRows(variants),
  ];

  return (
    <>
      <Text variant="bodyStrong">
        {t(`recalculation.costChange.${COST_CHANGES[costChangePen.cmp(0)]}`, {
          amount: formatPen(costChangePen.abs().toFixed()),
        })}
      </Text>
      {route !== before.totals.route && (
        <Banner
          tone={route === 'exempt' ? 'positive' : 'warning'}
          message={t(`recalculation.routeChange.${route}`)}
        />
      )}
      <VariantTable variants={variants} rows={rows} />
    </>
  );
}
