import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { useIsLargeText } from '../../../../components/fontScale';
import { Icon } from '../../../../components/Icon';
import { SplitRow } from '../../../../components/SplitRow';

/** On a narrower screen, a name between the photo and the toggle is cut after two words. */
const MIN_INLINE_TOGGLE_WIDTH = 375;

interface ProductRowLayoutProps {
  photo: ReactNode;
  summary: ReactNode;
  stepper: ReactNode;
  toggle: ReactNode;
}

export function ProductRowLayout({ photo, summary, stepper, toggle }: ProductRowLayoutProps) {
  const { width, fontScale } = useWindowDimensions();
  // Beside the photo, large text would break in the middle of a word or a price.
  const isLargeText = useIsLargeText();

  if (width < MIN_INLINE_TOGGLE_WIDTH * fontScale) {
    return (
      <Box gap="xs" paddingTop="l" paddingBottom="s">
        {isLargeText && photo}
        <Box flexDirection="row" gap="m">
          {!isLargeText && photo}
          {summary}
        </Box>
        <SplitRow columnGap="s">
          {stepper}
          <Box
            flexGrow={1}
            flexDirection="row"
            alignItems="center"
            justifyContent="flex-end"
            gap="s"
          >
            <Icon icon={Eye} color="textMuted" size={18} />
            {toggle}
          </Box>
        </SplitRow>
      </Box>
    );
  }
  return (
    <Box flexDirection="row" gap="m" paddingTop="l" paddingBottom="s">
      {photo}
      <Box flex={1}>
        <Box flexDirection="row" gap="s">
          {summary}
          {toggle}
        </Box>
        {stepper}
      </Box>
    </Box>
  );
}
