import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useTheme } from '../theme/theme';
import { tones } from '../theme/tones';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

const variants = {
  filter: { background: 'surface', foreground: 'text' },
  suggestion: tones.primary,
} as const;
const selectedColors = { background: 'primary', foreground: 'onPrimary' } as const;

interface ChipProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof variants;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

export function Chip({
  label,
  onPress,
  variant = 'filter',
  isSelected,
  icon,
  trailingIcon,
}: ChipProps) {
  const { runAction } = useExclusiveAction(onPress);
  const { background, foreground } = isSelected ? selectedColors : variants[variant];
  return (
    <Touchable
      label={label}
      onPress={runAction}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        minHeight={36}
        borderRadius="pill"
        backgroundColor={background}
        style={styles.chip}
      >
        {icon && <Icon icon={icon} color={foreground} size={15} />}
        <Text variant="label" color={foreground} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={15} />}
      </Box>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways to the edges of the screen or card that holds it. */
export function ChipRow({ children }: { children: ReactNode }) {
  const { spacing } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -spacing.l }]}
      contentContainerStyle={{ gap: spacing.s, paddingHorizontal: spacing.l }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 256, justifyContent: 'center' },
  chip: { paddingHorizontal: 14 },
  row: { flexGrow: 0, flexShrink: 0 },
});
