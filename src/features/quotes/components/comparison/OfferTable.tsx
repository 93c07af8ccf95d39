import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { formatAmount, formatPercent, formatQuantity } from '../../../../lib/money';
import type { Comparison, Offer } from '../../comparison/compareSuppliers';
import { useComparisonText } from '../../comparison/useComparisonText';
import { createMarginCell, type Cell, type Row, type RowId } from '../../figureTable';
import { FigureTable } from '../table/FigureTable';

export function OfferTable({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('quotes');
  const { formatSupplier } = useComparisonText(comparison);
  const { offers, winners } = comparison;
  const buildRow = (id: RowId, createCell: (offer: Offer) => Cell): Row => ({
    id,
    cells: offers.map(createCell),
  });

  const columns = offers.map((offer) => ({
    title: formatSupplier(offer),
    highlightLabel: winners.includes(offer) ? t('comparison.lowestCost') : undefined,
  }));
  const rows = [
    buildRow('quantity', (offer) => ({ text: formatQuantity(offer.quantity) })),
    buildRow('unitCost', (offer) => ({ text: formatAmount(offer.unitCostPen) })),
    buildRow('totalCost', (offer) => ({ text: formatAmount(offer.totalCostPen) })),
    buildRow('profit', (offer) => createMarginCell(offer.marginTotalPen, formatAmount)),
    buildRow('margin', (offer) => createMarginCell(offer.marginPct, formatPercent)),
  ];

  return (
    <Card paddingRight="s">
      <FigureTable columns={columns} rows={rows} />
    </Card>
  );
}
