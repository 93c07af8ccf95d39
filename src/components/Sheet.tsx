import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { Box } from './Box';
import { MAX_FOOTER_FONT_SCALE, MAX_TITLE_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Mounted while the sheet is open, so its state resets at each opening. */
  children: ReactNode;
  /** list gives the full height to a child that scrolls by itself. */
  layout?: 'content' | 'list';
  /** Stays in view under content that scrolls. */
  footer?: ReactNode;
}

/**
 * A bottom sheet. iOS cannot present a picker, a share sheet or a second Sheet while this one is
 * closing: close it after they return.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  children,
  layout = 'content',
  footer,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const lastSectionStyle = {
    gap: spacing.m,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.l,
    paddingBottom: insets.bottom + spacing.l,
  };
  const contentStyle = footer
    ? { ...lastSectionStyle, paddingBottom: spacing.s }
    : lastSectionStyle;

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Box
          flexGrow={layout === 'list' ? 1 : 0}
          flexShrink={1}
          borderTopLeftRadius="hero"
          borderTopRightRadius="hero"
          backgroundColor="surface"
          onAccessibilityEscape={onClose}
        >
          <Box
            flexDirection="row"
            alignItems="center"
            paddingLeft="l"
            paddingRight="xs"
            paddingTop="m"
            paddingBottom="xs"
          >
            <Text
              variant="amount"
              role="heading"
              flex={1}
              paddingVertical="s"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            <IconButton icon={X} color="textMuted" label={t('close')} onPress={onClose} />
          </Box>
          {layout === 'list' ? (
            <Box flex={1} style={contentStyle}>
              {children}
            </Box>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Box style={lastSectionStyle}>
              <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Box>
          )}
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
});
