import { buildQuote, buildScenario } from '../../../test/builders/quote';
import { buildHistoryItems } from './historyItems';
import { summarizeQuote } from './quoteSummary';

const FRIDAY = new Date('2025-01-10T09:00');

function buildEntry(localTime: string) {
  const quote = buildQuote({ createdAt: new Date(localTime).toISOString() });
  return { ...summarizeQuote(quote), scenarios: [] };
}

it.each([
  ['2025-01-11T08:00', 'today'],
  ['2025-01-10T00:00', 'today'],
  ['2025-01-09T23:59', 'yesterday'],
  ['2025-01-06T00:00', 'thisWeek'],
  ['2025-01-05T23:59', 'month'],
])('groups the local time %s under %s', (localTime, expectedPeriod) => {
  const [heading] = buildHistoryItems([buildEntry(localTime)], FRIDAY);

  expect(heading).toMatchObject({ type: 'heading', period: expectedPeriod });
});

it('separates the same month of different years', () => {
  const entries = ['2024-12-20T12:00', '2024-12-01T12:00', '2023-12-20T12:00'].map(buildEntry);

  const types = buildHistoryItems(entries, FRIDAY).map((item) => item.type);

  expect(types).toEqual(['heading', 'quote', 'quote', 'heading', 'quote']);
});

it('keeps a later scenario in the group of its base quote', () => {
  const scenario = buildScenario(buildQuote(), { createdAt: FRIDAY.toISOString() });
  const entry = { ...buildEntry('2024-12-20T12:00'), scenarios: [summarizeQuote(scenario)] };

  expect(buildHistoryItems([entry], FRIDAY)).toMatchObject([
    { type: 'heading', period: 'month' },
    { type: 'quote', isFirstInGroup: true, isLastInGroup: false },
    { type: 'scenario', isFirstInGroup: false, isLastInGroup: true },
  ]);
});
