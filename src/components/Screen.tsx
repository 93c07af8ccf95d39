import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useTheme, type ColorName } from '../theme/theme';
import { Box } from './Box';
import { MAX_FOOTER_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Keeps a focused field's border and its error message above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

export type ScreenScrollHandle = KeyboardAwareScrollViewRef;

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScreenScrollHandle>;
}

/** The scrolling body of a page: a column of cards that stays clear of the keyboard. */
export function Screen({
  children,
  footer,
  footerColor = 'background',
  onRefresh,
  scrollRef,
}: ScreenProps) {
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Box flex={1}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.m,
          paddingTop: spacing.xs,
          paddingHorizontal: spacing.l,
          paddingBottom: spacing.l + (footer ? 0 : bottomInset),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Box
            borderTopLeftRadius="hero"
            borderTopRightRadius="hero"
            backgroundColor={footerColor}
            style={{ paddingBottom: bottomInset }}
          >
            <Box
              gap="s"
              paddingHorizontal="l"
              paddingVertical="m"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Box>
          </Box>
        </KeyboardStickyView>
      ) : null}
    </Box>
  );
}
