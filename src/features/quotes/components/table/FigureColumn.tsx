import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { useFontScale } from '../../../../components/fontScale';
import { Icon } from '../../../../components/Icon';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import type { ColorName } from '../../../../theme/theme';
import type { Cell, Column, Row } from '../../figureTable';
import { estimateLabelWidth, truncateLongWords } from '../columnLayout';
import { RowBox } from './RowBox';

const CELL_PADDING = 6;
/** The least space before a text that has no pill. */
const MIN_TEXT_GAP = 2;
/** Keeps a title readable above short figures. */
const MIN_COLUMN_WIDTH = 70;
const MAX_TITLE_LINE_COUNT = 3;
/** Separates a title from the previous one, unless one of its words needs the room. */
const TITLE_GAP = 10;

function estimateCellWidth({ text, isChanged }: Cell, fontScale: number): number {
  const leadingSpace = isChanged ? CELL_PADDING : MIN_TEXT_GAP;
  return leadingSpace + estimateLabelWidth(text) * fontScale + CELL_PADDING;
}

/** Returns the width of a column that can hold any cell of `rows` on one line. */
export function estimateColumnWidth(rows: readonly Row[], fontScale: number): number {
  const cellWidths = rows.flatMap(({ cells }) =>
    cells.map((cell) => estimateCellWidth(cell, fontScale)),
  );
  return Math.max(MIN_COLUMN_WIDTH * fontScale, ...cellWidths);
}

function getCellColor({ isChanged, isLoss }: Cell, isHighlighted: boolean): ColorName {
  if (isChanged) return 'warning';
  if (isLoss) return 'negative';
  return isHighlighted ? 'positive' : 'text';
}

function CellText({ cell, isHighlighted }: { cell: Cell; isHighlighted: boolean }) {
  const color = getCellColor(cell, isHighlighted);
  return (
    <Box
      paddingVertical="xs"
      borderRadius="pill"
      backgroundColor={cell.isChanged ? 'warningMuted' : 'transparent'}
      style={cell.isChanged ? styles.pill : styles.cell}
    >
      <NumericText variant={color === 'text' ? 'caption' : 'label'} color={color}>
        {cell.text}
      </NumericText>
    </Box>
  );
}

interface FigureColumnProps {
  column: Column;
  columnIndex: number;
  rows: readonly Row[];
  width: number;
}

export function FigureColumn({
  column: { title, highlightLabel },
  columnIndex,
  rows,
  width,
}: FigureColumnProps) {
  const { t } = useTranslation('quotes');
  const fontScale = useFontScale();
  const isHighlighted = highlightLabel !== undefined;
  const titleWidth = (width - CELL_PADDING - MIN_TEXT_GAP) / fontScale;
  const hasWideWord = title
    .split(' ')
    .some((word) => estimateLabelWidth(word) > titleWidth - TITLE_GAP);

  function renderCell({ id, cells }: Row) {
    const cell = cells[columnIndex];
    if (!cell) return null;
    const label = `${title}, ${t(`rows.${id}`)}: ${cell.text}`;
    return (
      <RowBox
        key={id}
        accessible
        role="group"
        aria-label={cell.isChanged ? `${label}, ${t('table.changed')}` : label}
        flexDirection="row"
        alignItems="center"
        justifyContent="flex-end"
      >
        <CellText cell={cell} isHighlighted={isHighlighted} />
      </RowBox>
    );
  }

  return (
    <Box
      width={width}
      borderRadius="small"
      backgroundColor={isHighlighted ? 'positiveMuted' : 'transparent'}
    >
      <Box
        accessible
        role="heading"
        aria-label={isHighlighted ? `${title}, ${highlightLabel}` : title}
        flexGrow={1}
        justifyContent="flex-end"
        paddingVertical="s"
        style={[styles.cell, { paddingLeft: hasWideWord ? MIN_TEXT_GAP : TITLE_GAP }]}
      >
        {isHighlighted && (
          <Box alignItems="flex-end" marginBottom="xxs">
            <Icon icon={Trophy} color="positive" size={15} />
          </Box>
        )}
        <Text
          variant="label"
          color={isHighlighted ? 'positive' : 'text'}
          textAlign="right"
          numberOfLines={MAX_TITLE_LINE_COUNT}
        >
          {truncateLongWords(title, titleWidth)}
        </Text>
      </Box>
      {rows.map(renderCell)}
    </Box>
  );
}

const styles = StyleSheet.create({
  cell: { paddingRight: CELL_PADDING },
  pill: { paddingHorizontal: CELL_PADDING },
});
