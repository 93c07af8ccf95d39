import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { MaxFontScaleContext, useFontScale } from '../../../../components/fontScale';
import { Text } from '../../../../components/Text';
import type { Column, Row } from '../../figureTable';
import { ColumnScroller } from '../ColumnScroller';
import { estimateColumnWidth, FigureColumn } from './FigureColumn';
import { RowBox } from './RowBox';

const LABEL_WIDTH = 88;
/** Leaves room to compare two columns beside the labels. */
const MAX_FONT_SCALE = 1.4;

interface FigureTableProps {
  columns: readonly Column[];
  rows: readonly Row[];
}

function FigureTableContent({ columns, rows }: FigureTableProps) {
  const { t } = useTranslation('quotes');
  const fontScale = useFontScale();
  const rowLabels = (
    <Box aria-hidden width={LABEL_WIDTH * fontScale} justifyContent="flex-end">
      {rows.map(({ id }) => (
        <RowBox key={id}>
          <Text variant="caption" numberOfLines={2}>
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

/** The row labels stay in place while the columns scroll sideways. No figure is truncated. */
export function FigureTable(props: FigureTableProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <FigureTableContent {...props} />
    </MaxFontScaleContext>
  );
}
