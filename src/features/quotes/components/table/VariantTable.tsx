import { useTranslation } from 'react-i18next';

import { Text } from '../../../../components/Text';
import type { Row } from '../../figureTable';
import type { Variant } from '../../scenarios/variant';
import { FigureTable } from './FigureTable';

interface VariantTableProps {
  variants: readonly Variant[];
  rows: readonly Row[];
}

/** A column for each variant, with the notes that an order of several products needs. */
export function VariantTable({ variants, rows }: VariantTableProps) {
  const { t } = useTranslation(['quotes', 'calculator']);
  const notes = [
    variants.some(({ input }) => input.items.length > 1) && t('scenarios.averageHint'),
    variants.some(({ totals }) => totals.hasPartialMargin) && t('calculator:hero.partialMargin'),
  ].filter(Boolean);
  return (
    <>
      <FigureTable columns={variants.map(({ name }) => ({ title: name }))} rows={rows} />
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </>
  );
}
