import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { fonts, useTheme } from '../theme/theme';
import { Box } from './Box';
import { useFontScale, useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends upward, so that a tap on the value below still focuses the input. */
const EXPLAIN_HIT_SLOP = { top: 18, bottom: 2, left: 10, right: 10 };
const SINGLE_LINE_HEIGHT = 22;
const MULTILINE_MIN_HEIGHT = 72;

export interface FieldDecorations {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  /** Fixed text at the end of the line, such as a unit. */
  suffix?: string;
  /** A control inside the field, after the value. */
  accessory?: ReactNode;
  /** Adds a button beside the label that explains the term. */
  onExplain?: () => void;
}

function FieldLabel({ label, onExplain }: Pick<FieldDecorations, 'label' | 'onExplain'>) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Text variant="caption" flexShrink={1} aria-hidden>
        {label}
      </Text>
      {onExplain && (
        <Touchable
          label={t('explainTerm', { term: label })}
          onPress={onExplain}
          hitSlop={EXPLAIN_HIT_SLOP}
          style={styles.explainButton}
        >
          <Icon icon={Info} color="textMuted" size={14} />
        </Touchable>
      )}
    </Box>
  );
}

interface FieldFrameProps extends FieldDecorations {
  isFocused: boolean;
  isMultiline?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The label, border and message around a TextField's input. */
export const FieldFrame = memo(function FieldFrame({
  label,
  error,
  hint,
  prefix,
  suffix,
  accessory,
  onExplain,
  isFocused,
  isMultiline,
  isReadOnly,
  onPress,
  children,
}: FieldFrameProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const inputHeight = isMultiline ? MULTILINE_MIN_HEIGHT : SINGLE_LINE_HEIGHT;
  const validBorderColor = isFocused ? 'primary' : 'border';
  const ringColor = error ? colors.negativeMuted : colors.primaryMuted;

  return (
    <Box gap="xs">
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        paddingRight="m"
        borderWidth={1}
        borderRadius="field"
        borderColor={error ? 'negative' : validBorderColor}
        backgroundColor={isReadOnly ? 'surfaceMuted' : 'surface'}
        style={[
          isLargeText && styles.wrappingFrame,
          isFocused && { boxShadow: `0 0 0 3px ${ringColor}` },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={[styles.body, isLargeText && styles.wideBody]}
        >
          <FieldLabel label={label} onExplain={onExplain} />
          <Box flexDirection="row" alignItems="center" gap="xs">
            {prefix !== undefined && <Text style={styles.prefix}>{prefix}</Text>}
            <Box flex={1} flexDirection="row" minHeight={inputHeight * fontScale}>
              {children}
            </Box>
            {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
          </Box>
        </Pressable>
        {accessory ?? (error ? <Icon icon={CircleAlert} color="negative" /> : null)}
      </Box>
      {error ? (
        <Text variant="caption" color="negative" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: 54, justifyContent: 'center', paddingLeft: 12, paddingVertical: 7 },
  // With large text, a wide accessory moves under the value, whose digits it would hide.
  wrappingFrame: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 8 },
  wideBody: { minWidth: '70%' },
  // 24 pt, WCAG's minimum without hitSlop, in the space of its 14 pt icon.
  explainButton: {
    padding: 5,
    paddingTop: 8,
    paddingBottom: 2,
    margin: -5,
    marginTop: -8,
    marginBottom: -2,
  },
  prefix: { fontFamily: fonts.semiBold, fontSize: 16 },
});
