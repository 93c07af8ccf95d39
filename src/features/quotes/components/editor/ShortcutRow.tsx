import { useWindowDimensions } from 'react-native';

import { Box } from '../../../../components/Box';
import { Icon, type IconComponent } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';

/** Fits three shortcuts across a card on a screen of 320 pt. */
const MIN_SHORTCUT_WIDTH = 78;

interface Shortcut {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ShortcutRow({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_SHORTCUT_WIDTH * fontScale };
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={style}>
          <Box
            alignItems="center"
            flexGrow={1}
            gap="xxs"
            paddingVertical="s"
            paddingHorizontal="xs"
            borderRadius="field"
            backgroundColor="primaryMuted"
          >
            <Icon icon={icon} color="primary" />
            <Text variant="label" color="primary" textAlign="center">
              {label}
            </Text>
          </Box>
        </Touchable>
      ))}
    </Box>
  );
}
