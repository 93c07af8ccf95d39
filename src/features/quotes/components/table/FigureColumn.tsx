import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { NumericText } from '../../../../components/NumericText';
import { Text } from '../../../../components/Text';
import type { ColorName } from '../../../../theme/theme';
import type { Cell, Column, Row } from '../../figureTable';
import { estimateLabelWidth } from '../estimateLabelWidth';
import { RowBox } from './RowBox';

const MIN_TITLE_WIDTH = 56;
const MAX_TITLE_WIDTH = 112;
const TITLE_LINE_COUNT = 3;

/** Fits each word that can start a full line of `title`, so that it wraps between words. */
function getTitleWidth(title: string): number {
  const wordWidths = title.split(' ', TITLE_LINE_COUNT - 1).map(estimateLabelWidth);
  return Math.min(Math.max(MIN_TITLE_WIDTH, ...wordWidths), MAX_TITLE_WIDTH);
}

function getCellColor({ isChanged, isLoss }: Cell, isHighlighted: boolean): ColorName {
  if (isChanged) return 'warning';
  if (isLoss) return 'negative';
  return isHighlighted ? 'positive' : 'text';
}

function CellText({ cell, isHighlighted }: { cell: Cell; isHighlighted: boolean }) {
  const color = getCellColor(cell, isHighlighted);
  const text = (
    <NumericText
      variant={color === 'text' ? 'caption' : 'label'}
      color={color}
      paddingHorizontal="s"
    >
      {cell.text}
    </NumericText>
  );
  if (!cell.isChanged) return text;
  return (
    <Box paddingVertical="xs" marginLeft="xxs" borderRadius="pill" backgroundColor="warningMuted">
      {text}
    </Box>
  );
}

interface FigureColumnProps {
  column: Column;
  columnIndex: number;
  rows: readonly Row[];
}

export function FigureColumn({
  column: { title, highlightLabel },
  columnIndex,
  rows,
}: FigureColumnProps) {
  const { t } = useTranslation('quotes');
  const { fontScale } = useWindowDimensions();
  const isHighlighted = highlightLabel !== undefined;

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
        alignItems="flex-end"
      >
        <CellText cell={cell} isHighlighted={isHighlighted} />
      </RowBox>
    );
  }

  return (
    <Box
      flexGrow={1}
      marginLeft={isHighlighted ? 'xxs' : 'none'}
      borderRadius="small"
      backgroundColor={isHighlighted ? 'positiveMuted' : 'transparent'}
    >
      <Box
        accessible
        role="heading"
        aria-label={isHighlighted ? `${title}, ${highlightLabel}` : title}
        flexGrow={1}
        alignItems="flex-end"
        justifyContent="flex-end"
        gap="xxs"
        padding="s"
      >
        {isHighlighted && <Icon icon={Trophy} color="positive" size={15} />}
        <Text
          variant="label"
          color={isHighlighted ? 'positive' : 'text'}
          textAlign="right"
          numberOfLines={TITLE_LINE_COUNT}
          style={{ maxWidth: getTitleWidth(title) * fontScale }}
        >
          {title}
        </Text>
      </Box>
      {rows.map(renderCell)}
    </Box>
  );
}
