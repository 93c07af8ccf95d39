import type { Catalog } from '../Catalog';
import type { exchangeRate as source } from '../es/exchangeRate';

export const exchangeRate: Catalog<typeof source> = {
  todaySell: 'Dollar today · sell',
  datedSell: 'Dollar on {{date}} · sell',
  sell: 'Sell',
  buy: 'Buy',
  publishedFor: '{{source}} · {{date}}',
  fetchedAt: 'Fetched: {{time}}',
  loading: 'Checking with SUNAT…',
  change: {
    up: 'Up {{percent}} since {{date}}',
    down: 'Down {{percent}} since {{date}}',
    flat: 'Unchanged since {{date}}',
  },
  banner: {
    offline: 'Offline · rate from {{age}}',
    stale: 'Couldn’t update · rate from {{age}}',
  },
  manual: {
    label: 'Manual exchange rate',
    source: 'Manual',
    missingTitle: 'We don’t have today’s rate yet',
    missingMessage: 'Enter it to start calculating. We’ll use SUNAT’s as soon as it arrives.',
    enter: 'Enter the rate',
    edit: 'Change',
    inUse: 'You are using a manual rate until SUNAT’s arrives.',
    submit: 'Use this rate',
  },
  field: {
    label: 'Exchange rate',
    hint: 'Soles for each dollar.',
    invalid: 'Enter a rate from 1 to 10, such as 3.500.',
  },
  chart: {
    title: 'Last 30 days',
    summary: 'Sell rate, from {{min}} to {{max}}',
    today: 'Today',
    hint: 'Touch the chart to see each day.',
    fewDays_one: 'There is {{count}} day of history so far. One is added each day.',
    fewDays_other: 'There are {{count}} days of history so far. One is added each day.',
    empty: 'The history will appear once we receive SUNAT’s data.',
  },
  converter: {
    title: 'Converter',
    USD: 'Dollars',
    PEN: 'Soles',
    rateUsed: 'US$ 1 = S/ {{rate}}',
    invalid: 'Enter an amount from 0 to 10,000,000.',
    wrongCurrency: 'That amount is in the other currency.',
  },
};
