import Trophy from 'lucide-react-native/icons/trophy';

import { Badge } from '../../../../components/Badge';
import { Box } from '../../../../components/Box';
import { HeroCard } from '../../../../components/HeroCard';
import { Text } from '../../../../components/Text';
import type { Comparison } from '../../comparison/compareSuppliers';
import { useComparisonText } from '../../comparison/useComparisonText';

/** Longer names would push the figures off the first screen in the title size. */
const MAX_TITLE_LENGTH = 28;

export function WinnerCard({ comparison }: { comparison: Comparison }) {
  const { formatSupplier, verdict, savingText } = useComparisonText(comparison);
  const names = comparison.winners.map(formatSupplier);
  const joinedNames = names.join(', ');
  return (
    <HeroCard gap="xs">
      <Box
        accessible
        role="heading"
        aria-label={`${verdict}: ${joinedNames}`}
        alignItems="flex-start"
        gap="s"
      >
        <Badge tone="accent" icon={Trophy} label={verdict} />
        <Text variant={joinedNames.length > MAX_TITLE_LENGTH ? 'amount' : 'title'} color="onHero">
          {names.join('\n')}
        </Text>
      </Box>
      <Text color="onHeroMuted">{savingText}</Text>
    </HeroCard>
  );
}
