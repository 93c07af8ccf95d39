import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/tones';
import { Badge } from './Badge';
import { Box } from './Box';
import { useIsLargeText } from './fontScale';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  value?: string;
  /** Shows value as a badge of this tone. */
  valueTone?: Tone;
  /** A control at the end of a row that has no onPress. */
  accessory?: ReactNode;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  valueTone,
  accessory,
  onPress,
}: ListRowProps) {
  const { runAction } = useExclusiveAction(() => onPress?.());
  // Beside the icon, large text would break in the middle of a word.
  const isLargeText = useIsLargeText();
  const content = (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={56}
      paddingVertical={subtitle ? 'm' : 's'}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <SplitRow flex={1}>
        <Box flexShrink={1}>
          <Text variant={subtitle ? 'bodyStrong' : undefined}>{title}</Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </Box>
        {value !== undefined &&
          (valueTone ? (
            <Badge label={value} tone={valueTone} />
          ) : (
            <Text color="textMuted">{value}</Text>
          ))}
      </SplitRow>
      {onPress ? <Icon icon={ChevronRight} color="textMuted" size={18} /> : accessory}
    </Box>
  );
  if (!onPress) return content;
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={runAction}>
      {content}
    </Touchable>
  );
}
