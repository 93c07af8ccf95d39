import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Box } from '../../../components/Box';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

/** Ignores the rounding of layout to whole pixels. */
const OVERFLOW_TOLERANCE = 2;

interface HorizontalScrollerProps {
  /** Stays in place before the content that scrolls. */
  fixedContent?: ReactNode;
  /** An increase scrolls to the end, where the new column is. */
  columnCount: number;
  children: ReactNode;
}

/** Says so when its content overflows, since a column can end exactly at the edge. */
export function HorizontalScroller({
  fixedContent,
  columnCount,
  children,
}: HorizontalScrollerProps) {
  const { t } = useTranslation('quotes');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const measuredColumnCountRef = useRef(columnCount);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);

  function handleContentSizeChange(width: number): void {
    setContentWidth(width);
    if (columnCount > measuredColumnCountRef.current) scrollRef.current?.scrollToEnd();
    measuredColumnCountRef.current = columnCount;
  }

  return (
    <Box gap="xs">
      <Box flexDirection="row">
        {fixedContent}
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={handleContentSizeChange}
        >
          {children}
        </ScrollView>
      </Box>
      {contentWidth > visibleWidth + OVERFLOW_TOLERANCE && (
        <Box aria-hidden flexDirection="row" alignItems="center" justifyContent="flex-end" gap="xs">
          <Icon icon={MoveHorizontal} color="textMuted" size={15} />
          <Text variant="caption" flexShrink={1}>
            {t('table.scrollHint')}
          </Text>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
