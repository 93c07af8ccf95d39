import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { Text } from '../../../../components/Text';
import type { Column, Row } from '../../figureTable';
import { ColumnScroller } from '../ColumnScroller';
import { estimateColumnWidth, FigureColumn } from './FigureColumn';
import { RowBox } from './RowBox';

const LABEL_WIDTH = 88;
/** Leaves room for a whole column beside the labels on a narrow screen. */
const MAX_LABEL_SCALE = 1.4;

interface FigureTableProps {
  columns: readonly Column[];
  rows: readonly Row[];
}

/** The row labels stay in place while the columns scroll sideways. No figure is truncated. */
export function FigureTable({ columns, rows }: FigureTableProps) {
  const { t } = useTranslation('quotes');
  const { fontScale } = useWindowDimensions();
  const rowLabels = (
    <Box
      aria-hidden
      width={LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE)}
      justifyContent="flex-end"
    >
      {rows.map(({ id }) => (
        <RowBox key={id}>
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {t(`rows.${id}`)}
          </Text>
        </RowBox>
      ))}
    </Box>
  );
  return (
    <ColumnScroller
      fixedContent={rowLabels}
      columnCount={columns.length}
      minColumnWidth={estimateColumnWidth(rows, fontScale)}
    >
      {(width) =>
        columns.map((column, index) => (
          <FigureColumn key={index} column={column} columnIndex={index} rows={rows} width={width} />
        ))
      }
    </ColumnScroller>
  );
}
