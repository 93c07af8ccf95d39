import { buildQuote } from '../../../test/builders/quote';
import { editQuote } from './quote';

describe('editQuote', () => {
  const quote = buildQuote({ updatedAt: '2025-03-01T00:00:00.000Z' });

  it('sets updatedAt to now', () => {
    const { updatedAt } = editQuote(quote, {}, new Date('2025-04-01T00:00:00.000Z'));

    expect(updatedAt).toBe('2025-04-01T00:00:00.000Z');
  });

  it('advances updatedAt when the clock is behind it', () => {
    const { updatedAt } = editQuote(quote, {}, new Date('2025-02-01T00:00:00.000Z'));

    expect(updatedAt).toBe('2025-03-01T00:00:00.001Z');
  });
});
