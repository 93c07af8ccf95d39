import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { useIsLargeText } from '../../../../components/fontScale';
import { FormTextField } from '../../../../components/FormTextField';
import { CardHeading } from '../../../../components/Heading';
import { SplitRow } from '../../../../components/SplitRow';
import { Stat } from '../../../../components/Stat';
import { CURRENCY_SYMBOLS, formatPen, formatPercent } from '../../../../lib/money';
import { tones } from '../../../../theme/tones';
import { isLoss } from '../../../calculator/quoteResult';
import { parsePenAmount, type ProductFormControl } from '../../productForm';
import type { QuoteItemValues } from '../../quoteItems';
import { useProductMargin } from '../../useProductMargin';
import { SourceQuoteField } from './SourceQuoteField';

function MarginSummary({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('storefront');
  const [priceText, costText] = useWatch({ control, name: ['pricePen', 'unitCostPen'] });
  const margin = useProductMargin(parsePenAmount(priceText), parsePenAmount(costText));
  const isLargeText = useIsLargeText();
  if (!margin) return null;

  const hasLoss = isLoss(margin.amountPen);
  const { background, foreground } = tones[hasLoss ? 'negative' : 'positive'];
  return (
    <SplitRow padding="m" borderRadius="field" backgroundColor={background}>
      <Stat
        label={t(hasLoss ? 'cost.loss' : 'cost.profit')}
        value={formatPen(margin.amountPen)}
        valueColor={foreground}
        valueVariant="amount"
        columnStyle={isLargeText ? styles.fullWidth : styles.amountColumn}
      />
      <Stat
        label={t('cost.margin')}
        value={formatPercent(margin.percent)}
        valueColor={foreground}
        valueVariant="amount"
        columnStyle={isLargeText ? styles.fullWidth : styles.percentColumn}
      />
    </SplitRow>
  );
}

interface CostCardProps {
  control: ProductFormControl;
  onSelectQuoteItem: (item: QuoteItemValues) => void;
  onStartCalculation: () => void;
}

export function CostCard({ control, onSelectQuoteItem, onStartCalculation }: CostCardProps) {
  const { t } = useTranslation('storefront');
  return (
    <Card>
      <CardHeading
        title={t('cost.title')}
        accessory={<Badge tone="neutral" icon={Lock} label={t('cost.private')} />}
      />
      <FormTextField
        control={control}
        name="unitCostPen"
        label={t('cost.label')}
        hint={t('cost.hint')}
        prefix={CURRENCY_SYMBOLS.PEN}
        formatText={parsePenAmount}
        inputMode="decimal"
        returnKeyType="done"
      />
      <MarginSummary control={control} />
      <SourceQuoteField
        control={control}
        onSelectItem={onSelectQuoteItem}
        onStartCalculation={onStartCalculation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  amountColumn: { flex: 3 },
  percentColumn: { flex: 2 },
  fullWidth: { width: '100%' },
});
