import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { Stat } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';
import { useDateFormat } from '../../../../i18n/useDateFormat';
import { formatPen } from '../../../../lib/money';
import { useNow } from '../../../../services/useNow';
import { getProductNamesByKey, type QuoteFamily } from '../../quote';
import type { QuoteSummary } from '../../quoteSummary';
import { useQuoteLabels } from '../../useQuoteLabels';
import { ShortcutRow } from './ShortcutRow';

interface SavedQuoteCardProps {
  family: QuoteFamily;
  summary: QuoteSummary;
  onOpenScenarios: () => void;
  /** `productName` is undefined when no item has a name. */
  onCompare: (productName: string | undefined) => void;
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
  const { formatName } = useQuoteLabels();
  const now = useNow();
  const [isChoosingProduct, setIsChoosingProduct] = useState(false);
  const productNames = [...getProductNamesByKey(quote.input).values()];
  const scenariosLabel =
    scenarios.length === 0
      ? t('savedQuote.scenarios')
      : t('savedQuote.scenariosWithCount', { scenarioCount: scenarios.length });

  function startComparison(): void {
    if (productNames.length > 1) setIsChoosingProduct(true);
    else onCompare(productNames[0]);
  }

  return (
    <Card>
      <CardHeading title={formatName(summary)} numberOfLines={2} />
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
          { icon: Scale, label: t('savedQuote.compare'), onPress: startComparison },
          { icon: Repeat, label: t('copy.repeatOrder'), onPress: onRepeatOrder },
        ]}
      />
      <Sheet
        isOpen={isChoosingProduct}
        title={t('comparison.chooseProduct')}
        onClose={() => setIsChoosingProduct(false)}
      >
        <Box>
          {productNames.map((productName) => (
            <ListRow
              key={productName}
              icon={Package}
              title={productName}
              onPress={() => {
                setIsChoosingProduct(false);
                onCompare(productName);
              }}
            />
          ))}
        </Box>
      </Sheet>
    </Card>
  );
}
