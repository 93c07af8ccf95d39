import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useTheme } from '../theme/theme';
import { tones } from '../theme/tones';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

const variants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: tones.primary,
  accent: tones.accent,
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'negative', foreground: 'onNegative' },
  dangerTonal: tones.negative,
} as const;

interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** Shows a spinner and ignores taps while isLoading is set or an async onPress is running. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useExclusiveAction(onPress);
  const { background, foreground } = variants[variant];
  const isBusy = isLoading || isRunning;

  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : runAction}
      disabled={isDisabled}
      aria-busy={isBusy}
    >
      <Box
        backgroundColor={background}
        borderRadius="pill"
        justifyContent="center"
        minHeight={size === 'small' ? MIN_TOUCH_SIZE : 50}
        paddingHorizontal={size === 'small' ? 'l' : 'xl'}
        paddingVertical="s"
      >
        <Box
          flexDirection="row"
          alignItems="center"
          justifyContent="center"
          gap="s"
          opacity={isBusy ? 0 : 1}
        >
          {icon && <Icon icon={icon} color={foreground} size={18} />}
          <Text variant="bodyStrong" color={foreground} textAlign="center" flexShrink={1}>
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={18} />}
        </Box>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Box>
    </Touchable>
  );
}
