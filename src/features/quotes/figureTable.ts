import type { quotes as catalog } from '../../i18n/es/quotes';
import { isLoss } from '../calculator/quoteResult';

const ABSENT_TEXT = '—';

export type RowId = keyof typeof catalog.rows;

export interface Cell {
  text: string;
  isLoss?: boolean;
  /** The value differs from the one in the first column. */
  isChanged?: boolean;
}

export interface Column {
  title: string;
  /** Highlights the column, and gives a screen reader the reason. */
  highlightLabel?: string;
}

export interface Row {
  id: RowId;
  /** One for each column. */
  cells: Cell[];
}

export function formatOptional(
  value: string | null | undefined,
  formatValue: (value: string) => string,
): string {
  return value ? formatValue(value) : ABSENT_TEXT;
}

export function createMarginCell(
  margin: string | null,
  formatValue: (value: string) => string,
): Cell {
  return { text: formatOptional(margin, formatValue), isLoss: margin !== null && isLoss(margin) };
}
