import { StyleSheet } from 'react-native';

import { tones, type Tone } from '../theme/tones';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { background, foreground } = tones[tone];
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="xs"
      maxWidth="100%"
      borderRadius="pill"
      backgroundColor={background}
      style={styles.badge}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="label" color={foreground} flexShrink={1}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3 },
});
