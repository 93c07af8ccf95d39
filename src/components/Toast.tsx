import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { MaxFontScaleContext } from './fontScale';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { LabeledAction } from './useExclusiveAction';

const MIN_DURATION_MS = 3000;
const MIN_DURATION_WITH_ACTION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 60;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
/** A toast does not scroll, and its longest message must fit the shortest screen. */
const MAX_FONT_SCALE = 1.4;

export interface Toast {
  message: string;
  action?: LabeledAction;
}

function getDurationMs({ message, action }: Toast): number {
  const minDurationMs = action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS;
  return Math.max(minDurationMs, message.length * DURATION_PER_CHARACTER_MS);
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast: no ToastProvider above this component');
  return showToast;
}

function ToastView({
  toast: { message, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <SplitRow
        role="status"
        minHeight={48}
        alignContent="center"
        paddingHorizontal="l"
        paddingVertical="m"
        borderRadius="field"
        backgroundColor="toast"
        style={{ boxShadow: `0 6px 20px ${colors.shadow}` }}
      >
        <Text color="onHero" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="accent"
            onPress={() => {
              onDismiss();
              return action.onPress();
            }}
          />
        )}
      </SplitRow>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </MaxFontScaleContext>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16 },
  message: { flexShrink: 1 },
});
