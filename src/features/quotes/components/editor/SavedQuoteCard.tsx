import ChartColumn from 'lucide-react-native/icons/chart-column';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { Stat } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';
import { useDateFormat } from '../../../../i18n/useDateFormat';
import { formatPen } from '../../../../lib/money';
import { useNow } from '../../../../services/useNow';
import type { QuoteFamily } from '../../quote';
import type { QuoteSummary } from '../../quoteSummary';
import { ShortcutRow } from './ShortcutRow';

interface SavedQuoteCardProps {
  family: QuoteFamily;
  summary: QuoteSummary;
  onOpenScenarios: () => void;
  onCompare: () => void;
  onRepeatOrder: () => void;
}

export function SavedQuoteCard({
  family: { quote, scenarios },
  summary,
  onOpenScenarios,
  onCompare,
  onRepeatOrder,
}: SavedQuoteCardProps) {
  const { t } = useTranslation('quotes');
  const { formatDayAndTime } = useDateFormat();
  const now = useNow();
  const scenariosLabel =
    scenarios.length === 0
      ? t('savedQuote.scenarios')
      : t('savedQuote.scenariosWithCount', { scenarioCount: scenarios.length });

  return (
    <Card>
      <Stat
        label={t('savedQuote.savedAt', { date: formatDayAndTime(quote.createdAt, now) })}
        value={formatPen(summary.totalCostPen)}
        valueVariant="amount"
      />

      {quote.notes !== '' && (
        <Text color="textMuted" numberOfLines={4} selectable>
          {quote.notes}
        </Text>
      )}
      <ShortcutRow
        shortcuts={[
          { icon: ChartColumn, label: scenariosLabel, onPress: onOpenScenarios },
          { icon: Scale, label: t('savedQuote.compare'), onPress: onCompare },
          { icon: Repeat, label: t('copy.repeatOrder'), onPress: onRepeatOrder },
        ]}
      />
    </Card>
  );
}
