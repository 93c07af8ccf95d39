import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from '../theme/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

const style = { flexShrink: 0 };

export function Icon({ icon: Component, color = 'text', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Component color={colors[color]} size={size} style={style} aria-hidden />;
}
