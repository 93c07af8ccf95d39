import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Box } from '../../../components/Box';
import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../lib/money';
import type { OutcomeCounts, RecordKind, RestoreSummary } from '../merge/summarizePlan';

/** In display order. */
const kindIcons: Record<RecordKind, IconComponent> = {
  quotes: Calculator,
  scenarios: ChartColumn,
  drafts: Pencil,
  shipments: Package,
  rateAlerts: Bell,
  rateSnapshots: ChartLine,
  productCosts: Store,
  settings: Settings,
};

const outcomeTones = [
  { outcome: 'added', tone: 'positive' },
  { outcome: 'updated', tone: 'info' },
  { outcome: 'kept', tone: 'neutral' },
  { outcome: 'skipped', tone: 'warning' },
] as const;

function KindRow({ kind, counts }: { kind: RecordKind; counts: OutcomeCounts }) {
  const { t } = useTranslation('backup');
  const title = t(`kinds.${kind}`);
  const badges = outcomeTones
    .filter(({ outcome }) => counts[outcome] > 0)
    .map(({ outcome, tone }) => ({
      tone,
      label:
        kind === 'settings'
          ? t(outcome === 'kept' ? 'preview.localSettings' : 'preview.incomingSettings')
          : t(`preview.outcomes.${outcome}`, { quantity: formatQuantity(counts[outcome]) }),
    }));

  return (
    <Box
      accessible
      role="group"
      tabIndex={0}
      aria-label={`${title}: ${badges.map(({ label }) => label).join(', ')}`}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingVertical="m"
    >
      <IconTile icon={kindIcons[kind]} size={36} />
      <SplitRow flex={1}>
        <Text flexShrink={1}>{title}</Text>
        <Box flexDirection="row" flexWrap="wrap" flexShrink={1} gap="xs">
          {badges.map((badge) => (
            <Badge key={badge.tone} {...badge} />
          ))}
        </Box>
      </SplitRow>
    </Box>
  );
}

/** Lists the kinds of record that the file holds, with what a restore does to them. */
export function RestoreSummaryCard({ summary }: { summary: RestoreSummary }) {
  const kinds = (Object.keys(kindIcons) as RecordKind[]).filter((kind) =>
    Object.values(summary[kind]).some((count) => count > 0),
  );
  return (
    <ListCard>
      {kinds.map((kind) => (
        <KindRow key={kind} kind={kind} counts={summary[kind]} />
      ))}
    </ListCard>
  );
}
