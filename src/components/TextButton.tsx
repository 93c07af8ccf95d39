import { MIN_TOUCH_SIZE, type ColorName } from '../theme/theme';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

const HEIGHT = 24;
const shrinkStyle = { flexShrink: 1 };

interface TextButtonProps {
  label: string;
  onPress: Action;
  icon?: IconComponent;
  color?: ColorName;
}

export function TextButton({ label, onPress, icon, color = 'primary' }: TextButtonProps) {
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Touchable
      label={label}
      onPress={runAction}
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      style={shrinkStyle}
    >
      <Box flexDirection="row" alignItems="center" gap="xs" minHeight={HEIGHT}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} style={shrinkStyle}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}
