import { useTheme } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';
import { Box } from './Box';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

const HEIGHT = 180;

interface TiltedCardProps {
  icon: IconComponent;
  tone: Tone;
  top: number;
  angleDegrees: number;
}

function TiltedCard({ icon, tone, top, angleDegrees }: TiltedCardProps) {
  const { colors } = useTheme();
  return (
    <Box
      position="absolute"
      top={top}
      width={216}
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="s"
      borderRadius="card"
      backgroundColor="surface"
      style={{
        transform: [{ rotate: `${angleDegrees}deg` }],
        boxShadow: `0 8px 22px ${colors.shadow}`,
      }}
    >
      <IconTile icon={icon} tone={tone} />
      <Box flex={1} gap="s">
        <Box width="85%" height={9} borderRadius="pill" backgroundColor="surfaceMuted" />
        <Box width="55%" height={9} borderRadius="pill" backgroundColor="surfaceMuted" />
      </Box>
    </Box>
  );
}

export interface IllustrationProps {
  icons: readonly [back: IconComponent, front: IconComponent];
  tone?: Tone;
}

/** Two tilted cards over a circle. */
export function Illustration({
  icons: [backIcon, frontIcon],
  tone = 'primary',
  scale,
}: IllustrationProps & { scale: number }) {
  // A transform does not change the layout, so the margins remove the unused height.
  const scaleStyle = { transform: [{ scale }], marginVertical: (HEIGHT * (scale - 1)) / 2 };
  return (
    <Box aria-hidden width={232} height={HEIGHT} alignItems="center" style={scaleStyle}>
      <Box
        width={HEIGHT}
        height={HEIGHT}
        borderRadius="pill"
        backgroundColor={tones[tone].background}
      />
      <TiltedCard icon={backIcon} tone={tone} top={26} angleDegrees={-6} />
      <TiltedCard icon={frontIcon} tone="warning" top={92} angleDegrees={4} />
    </Box>
  );
}
