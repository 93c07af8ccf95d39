import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/Badge';
import { Box } from '../../../../components/Box';
import { FittedAmount } from '../../../../components/FittedAmount';
import { HeroCard } from '../../../../components/HeroCard';
import { NumericText } from '../../../../components/NumericText';
import { SplitRow } from '../../../../components/SplitRow';
import { Stat } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';
import { formatPen, formatPercent, formatUsd } from '../../../../lib/money';
import { convertToUsd } from '../../convertToUsd';
import { isLoss, type CalculatedQuote } from '../../quoteResult';

interface MoneyStatProps {
  label: string;
  amountPen: string;
  rateUsed: string;
}

/** An amount in PEN above its equivalent in USD. */
function MoneyStat({ label, amountPen, rateUsed }: MoneyStatProps) {
  return (
    <Box flexGrow={1}>
      <Stat
        isOnHero
        label={label}
        value={formatPen(amountPen)}
        valueColor={isLoss(amountPen) ? 'negativeOnHero' : 'onHero'}
      />
      <NumericText variant="caption" color="onHeroMuted">
        {formatUsd(convertToUsd(amountPen, rateUsed))}
      </NumericText>
    </Box>
  );
}

function Headline({ label, amountPen, rateUsed, badge }: MoneyStatProps & { badge?: ReactNode }) {
  return (
    <Box>
      {/* A badge that does not fit wraps upward, so that the label stays next to its amount. */}
      <SplitRow flexWrap="wrap-reverse">
        <NumericText variant="caption" color="onHeroMuted" flexShrink={1}>
          {`${label} · ${formatUsd(convertToUsd(amountPen, rateUsed))}`}
        </NumericText>
        {badge}
      </SplitRow>
      <FittedAmount variant="display" color={isLoss(amountPen) ? 'negativeOnHero' : 'onHero'}>
        {formatPen(amountPen)}
      </FittedAmount>
    </Box>
  );
}

/** Leads with the profit, or with the cost when nothing is for sale. */
export function ResultHero({ input, result }: CalculatedQuote) {
  const { t } = useTranslation('calculator');
  const { rateUsed } = input;
  const { marginTotalPen, marginPct } = result;
  const onlyItem = result.items.length === 1 ? result.items[0] : undefined;
  const hasMargin = marginTotalPen !== null && marginPct !== null;
  const isAtLoss = hasMargin && isLoss(marginPct);

  const stats = [
    { label: t('hero.unitCost'), amountPen: onlyItem?.unitCostPen },
    {
      label: t(isAtLoss ? 'hero.unitLoss' : 'hero.unitProfit'),
      amountPen: onlyItem?.marginUnitPen,
    },
    { label: t('hero.outlay'), amountPen: hasMargin && !onlyItem && result.cashOutlayPen },
    { label: t('hero.income'), amountPen: result.projectedIncomePen },
    { label: t('hero.customsPayment'), amountPen: !hasMargin && result.customsPaymentPen },
  ];
  const notes = [
    result.exceedsSimplifiedLimit && t('hero.overLimit'),
    result.hasPartialMargin && t('hero.partialMargin'),
    input.taxRegime === 'igvFiler' && t('hero.igvFiler'),
    hasMargin && input.sellingFeePct && t('hero.sellingFee', { percent: input.sellingFeePct }),
  ].filter(Boolean);

  return (
    <HeroCard>
      {hasMargin ? (
        <Headline
          label={t(isAtLoss ? 'figures.totalLoss' : 'figures.totalProfit')}
          amountPen={marginTotalPen}
          rateUsed={rateUsed}
          badge={<Badge tone={isAtLoss ? 'negative' : 'accent'} label={formatPercent(marginPct)} />}
        />
      ) : (
        <Headline
          label={t('hero.landedCost')}
          amountPen={result.totalCostPen}
          rateUsed={rateUsed}
        />
      )}
      <Box flexDirection="row" flexWrap="wrap" gap="m">
        {stats.map(({ label, amountPen }) =>
          amountPen ? (
            <MoneyStat key={label} label={label} amountPen={amountPen} rateUsed={rateUsed} />
          ) : null,
        )}
      </Box>
      {notes.length > 0 && (
        <Text variant="caption" color="onHeroMuted">
          {notes.join(' ')}
        </Text>
      )}
    </HeroCard>
  );
}
