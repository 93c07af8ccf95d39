import Backpack from 'lucide-react-native/icons/backpack';
import Headphones from 'lucide-react-native/icons/headphones';
import Watch from 'lucide-react-native/icons/watch';

import { Box } from '../../../components/Box';
import { IconTile } from '../../../components/IconTile';

const PRODUCT_CARDS = [
  { icon: Headphones, tone: 'info', angleDegrees: -8, offsetY: 8 },
  { icon: Watch, tone: 'warning', angleDegrees: 0, offsetY: 0 },
  { icon: Backpack, tone: 'primary', angleDegrees: 8, offsetY: 8 },
] as const;

/** Three product cards in a fan, for a hero card. */
export function StoreIllustration() {
  return (
    <Box aria-hidden flexDirection="row" justifyContent="center" gap="s" paddingBottom="m">
      {PRODUCT_CARDS.map(({ icon, tone, angleDegrees, offsetY }) => (
        <Box
          key={tone}
          gap="s"
          padding="s"
          borderRadius="card"
          backgroundColor="surface"
          style={{ transform: [{ translateY: offsetY }, { rotate: `${angleDegrees}deg` }] }}
        >
          <IconTile icon={icon} tone={tone} size={60} />
          <Box width={48} height={7} borderRadius="pill" backgroundColor="border" />
          <Box flexDirection="row" alignItems="center" justifyContent="space-between">
            <Box width={28} height={7} borderRadius="pill" backgroundColor="primary" />
            <Box width={16} height={16} borderRadius="pill" backgroundColor="accent" />
          </Box>
        </Box>
      ))}
    </Box>
  );
}
