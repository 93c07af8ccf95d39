import { StyleSheet } from 'react-native';

import { Box } from '../../../../components/Box';
import { Icon, type IconComponent } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';

interface Shortcut {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ShortcutRow({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.shortcut}>
          <Box
            alignItems="center"
            justifyContent="center"
            gap="xxs"
            minHeight={60}
            padding="s"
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

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, maxWidth: '100%' } });
