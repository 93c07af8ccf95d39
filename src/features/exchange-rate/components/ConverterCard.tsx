import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/FieldRow';
import { CardHeading } from '../../../components/Heading';
import { NumericText } from '../../../components/NumericText';
import { TextField } from '../../../components/TextField';
import {
  CURRENCIES,
  CURRENCY_SYMBOLS,
  formatAmount,
  formatAmountInput,
  formatExchangeRate,
  hasConflictingCurrency,
  parseMoney,
  type Currency,
} from '../../../lib/money';
import { estimateTextWidth } from '../../../theme/estimateTextWidth';
import { convertAmount } from '../convertAmount';
import { selectCurrentRate } from '../exchangeRateSlice';

/** The field that the user typed in last. The other field shows its conversion. */
interface Entry {
  currency: Currency;
  text: string;
  isEditing: boolean;
}

const MIN_FIELD_WIDTH = 140;
const FIELD_PADDING = 40;
const FIELD_FONT_SIZE = 16;

function estimateFieldWidth(content: string): number {
  return Math.max(MIN_FIELD_WIDTH, FIELD_PADDING + estimateTextWidth(content, FIELD_FONT_SIZE));
}

function ConverterFields({ rate }: { rate: string }) {
  const { t } = useTranslation('exchangeRate');
  const [entry, setEntry] = useState<Entry>({ currency: 'USD', text: '100.00', isEditing: false });

  const isWrongCurrency = hasConflictingCurrency(entry.text, entry.currency);
  const amount = parseMoney(entry.text, entry.currency);
  const convertedText =
    amount === null ? '' : formatAmount(convertAmount(amount, entry.currency, rate));
  const hasError = amount === null && entry.text.trim() !== '' && !entry.isEditing;
  const error = t(isWrongCurrency ? 'converter.wrongCurrency' : 'converter.invalid');
  const getText = (currency: Currency) =>
    currency === entry.currency ? entry.text : convertedText;
  const minWidths = CURRENCIES.map((currency) =>
    estimateFieldWidth(CURRENCY_SYMBOLS[currency] + getText(currency)),
  );

  function finishEditing(): void {
    setEntry({
      ...entry,
      text: amount === null ? entry.text : formatAmountInput(amount),
      isEditing: false,
    });
  }

  return (
    <FieldRow minWidths={minWidths}>
      {CURRENCIES.map((currency) => (
        <TextField
          key={currency}
          label={t(`converter.${currency}`)}
          prefix={CURRENCY_SYMBOLS[currency]}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          value={getText(currency)}
          error={currency === entry.currency && hasError ? error : undefined}
          onChangeText={(text) => setEntry({ currency, text, isEditing: true })}
          onBlur={finishEditing}
        />
      ))}
    </FieldRow>
  );
}

export function ConverterCard() {
  const { t } = useTranslation('exchangeRate');
  const snapshot = useSelector(selectCurrentRate);
  if (!snapshot) return null;

  return (
    <Card>
      <CardHeading
        title={t('converter.title')}
        accessory={
          <NumericText variant="caption">
            {t('converter.rateUsed', { rate: formatExchangeRate(snapshot.rate) })}
          </NumericText>
        }
      />
      <ConverterFields rate={snapshot.rate} />
    </Card>
  );
}
