import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { tones } from '../theme/tones';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { LabeledAction } from './useExclusiveAction';

const defaultIcons = {
  info: Info,
  warning: TriangleAlert,
  negative: CircleAlert,
  positive: CircleCheck,
};

interface BannerProps {
  tone: keyof typeof defaultIcons;
  message: string;
  title?: string;
  icon?: IconComponent;
  action?: LabeledAction;
}

export function Banner({ tone, message, title, icon = defaultIcons[tone], action }: BannerProps) {
  const { background, foreground } = tones[tone];
  return (
    <Box
      flexDirection="row"
      gap="m"
      paddingHorizontal="l"
      paddingVertical={title ? 'l' : 'm'}
      borderRadius={title ? 'card' : 'field'}
      backgroundColor={background}
    >
      <Icon icon={icon} color={foreground} size={title ? 21 : 18} />
      <Box flex={1} gap="xs" alignItems="flex-start">
        <Box
          accessible
          role={tone === 'negative' ? 'alert' : undefined}
          aria-live="polite"
          gap="xxs"
          alignSelf="stretch"
        >
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </Box>
        {action && <TextButton {...action} color={foreground} />}
      </Box>
    </Box>
  );
}
