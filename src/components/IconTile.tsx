import { tones, type Tone } from '../theme/tones';
import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps) {
  const { background, foreground } = tones[tone];
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      backgroundColor={background}
      style={{ borderRadius: size * 0.32 }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </Box>
  );
}
