import { MIN_TOUCH_SIZE, type ColorName } from '../theme/theme';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: Action;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDisabled,
}: IconButtonProps) {
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Touchable label={label} onPress={runAction} disabled={isDisabled}>
      <Box
        width={MIN_TOUCH_SIZE}
        height={MIN_TOUCH_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={backgroundColor}
      >
        <Icon icon={icon} color={color} size={backgroundColor ? 19 : 22} />
      </Box>
    </Touchable>
  );
}
