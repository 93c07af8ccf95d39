import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { MAX_ITEM_COUNT } from '../quoteInput';
import { createBlankDraft, createBlankItem } from './createDraft';
import { applySalePrices, changePaymentRate, changeRateOverride, insertItem } from './editDraft';

const blankDraft = createBlankDraft(DEFAULT_SETTINGS);

describe('insertItem', () => {
  it('assigns an unused id', () => {
    const draft = insertItem(blankDraft, createBlankItem(0), 0);

    expect(draft.items.map((item) => item.id)).toEqual([1, 0]);
  });

  it('adds nothing past MAX_ITEM_COUNT', () => {
    const items = Array.from({ length: MAX_ITEM_COUNT }, (_value, id) => createBlankItem(id));

    expect(insertItem({ ...blankDraft, items }, createBlankItem(0)).items).toHaveLength(
      MAX_ITEM_COUNT,
    );
  });
});

describe('applySalePrices', () => {
  it('skips the items without any text', () => {
    const items = [createBlankItem(0), { ...createBlankItem(1), quantity: '1' }];

    const draft = applySalePrices({ ...blankDraft, items }, ['9.90']);

    expect(draft.items.map((item) => item.salePricePen)).toEqual(['', '9.90']);
  });
});

describe('changeRateOverride', () => {
  function typeRateOverride(texts: string[]) {
    const draft = { ...blankDraft, paymentExchangeRate: '3.600' };
    return texts.reduce((current, text) => changeRateOverride(current, text, '3.5'), draft);
  }

  it('scales paymentExchangeRate as the override is typed', () => {
    expect(typeRateOverride(['3', '3.', '3.6', '3.67', '3.675']).paymentExchangeRate).toBe('3.780');
  });

  it('restores paymentExchangeRate when the override is cleared', () => {
    expect(typeRateOverride(['4', '']).paymentExchangeRate).toBe('3.600');
  });

  it('accumulates no rounding error over keystrokes', () => {
    const draft = ['3', '3.4', '3.42', '3.4', '3', ''].reduce(
      (current, text) => changeRateOverride(current, text, '3.456'),
      changePaymentRate(blankDraft, '3.752'),
    );

    expect(draft.paymentExchangeRate).toBe('3.752');
  });

  it('scales a paymentExchangeRate that was typed under an override', () => {
    const draft = changePaymentRate(typeRateOverride(['4']), '4.4');

    expect(changeRateOverride(draft, '', '3.5').paymentExchangeRate).toBe('3.850');
  });
});
