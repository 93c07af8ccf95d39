import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { fitColumnWidth } from './columnLayout';

interface ColumnScrollerProps {
  /** Stays in place before the columns. */
  fixedContent?: ReactNode;
  /** An increase scrolls to the end, where the new column is. */
  columnCount: number;
  minColumnWidth: number;
  children: (columnWidth: number) => ReactNode;
}

/** Scrolls equal columns and comes to rest between two, so that its edge cuts no figure. */
export function ColumnScroller({
  fixedContent,
  columnCount,
  minColumnWidth,
  children,
}: ColumnScrollerProps) {
  const { t } = useTranslation('quotes');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousColumnCountRef = useRef(columnCount);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const columnWidth = fitColumnWidth(visibleWidth, minColumnWidth, columnCount);
  const hasHiddenColumns = visibleWidth > 0 && columnCount * minColumnWidth > visibleWidth;

  function measureVisibleWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A page that another one covers can report a width of 0.
    if (layout.width > 0) setVisibleWidth(layout.width);
  }

  function revealNewColumn(): void {
    if (columnCount > previousColumnCountRef.current) scrollRef.current?.scrollToEnd();
    previousColumnCountRef.current = columnCount;
  }

  return (
    <Box gap="xs">
      <Box flexDirection="row">
        {fixedContent}
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          snapToInterval={columnWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          onLayout={measureVisibleWidth}
          onContentSizeChange={revealNewColumn}
        >
          {children(columnWidth)}
        </ScrollView>
      </Box>
      {hasHiddenColumns && (
        <Box aria-hidden flexDirection="row" alignItems="center" justifyContent="center" gap="xs">
          <Icon icon={MoveHorizontal} color="primary" size={15} />
          <Text variant="caption" color="primary" flexShrink={1}>
            {t('table.scrollHint', { columnCount })}
          </Text>
        </Box>
      )}
    </Box>
  );
}
