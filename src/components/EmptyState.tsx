import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from './Box';
import { Button } from './Button';
import { MAX_TITLE_FONT_SCALE } from './fontScale';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';
import type { LabeledAction } from './useExclusiveAction';

/** In a shorter window, the action of the regular layout lies under a toast or out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;
/** Filters above the state take the illustration's space in a shorter window. */
const MIN_WINDOW_HEIGHT_WITH_FILTERS = 820;
const COMPACT_ILLUSTRATION_SCALE = 2 / 3;

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: LabeledAction;
  isBelowFilters?: boolean;
}

export function EmptyState({
  title,
  message,
  action,
  isBelowFilters = false,
  ...illustrationProps
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_WINDOW_HEIGHT;
  const hasIllustration = !isBelowFilters || height >= MIN_WINDOW_HEIGHT_WITH_FILTERS;
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={isCompact ? 'l' : 'xl'}
      paddingVertical={isCompact ? 's' : 'xl'}
      paddingHorizontal="s"
      style={isCompact && action && styles.toastClearance}
    >
      {hasIllustration && (
        <Illustration {...illustrationProps} scale={isCompact ? COMPACT_ILLUSTRATION_SCALE : 1} />
      )}
      <Box gap="s" alignSelf="stretch">
        <Text
          variant="amount"
          role="heading"
          textAlign="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Text color="textMuted" textAlign="center">
          {message}
        </Text>
      </Box>
      {action && <Button {...action} />}
    </Box>
  );
}

const styles = StyleSheet.create({ toastClearance: { paddingBottom: 88 } });
