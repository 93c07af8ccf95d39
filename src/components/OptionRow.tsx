import Check from 'lucide-react-native/icons/check';

import { Box } from './Box';
import { useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
}: OptionRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      disabled={isDisabled}
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap={isLargeText ? 's' : 'm'}
        minHeight={52}
        paddingHorizontal={isLargeText ? 's' : 'l'}
        paddingVertical="m"
        borderWidth={1}
        borderRadius="field"
        borderColor={isSelected ? 'primary' : 'border'}
        backgroundColor={isSelected ? 'primaryMuted' : 'surface'}
      >
        <Box flex={1} gap="xxs">
          <Text variant="bodyStrong">{label}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </Box>
        <Box
          width={22}
          height={22}
          alignItems="center"
          justifyContent="center"
          borderWidth={1.5}
          borderColor={isSelected ? 'primary' : 'controlTrack'}
          backgroundColor={isSelected ? 'primary' : 'transparent'}
          style={{ borderRadius: role === 'radio' ? 11 : 7 }}
        >
          {isSelected && <Icon icon={Check} color="onPrimary" size={14} />}
        </Box>
      </Box>
    </Touchable>
  );
}
