import { describe, expect, it } from 'vitest';

import { computeAnnualSavingPercent } from './offerSaving';

const createOffer = (period, price) => ({ id: period, period, price, formattedPrice: '' });

describe('computeAnnualSavingPercent', () => {
  it('compares the annual price with 12 monthly payments', () => {
    const offers = [createOffer('annual', 59.99), createOffer('monthly', 9.99)];
    expect(computeAnnualSavingPercent(offers)).toBe(50);
  });

  it('returns null when the annual offer saves nothing', () => {
    const offers = [createOffer('annual', 120), createOffer('monthly', 10)];
    expect(computeAnnualSavingPercent(offers)).toBeNull();
  });

  it('returns null without a monthly offer', () => {
    expect(computeAnnualSavingPercent([createOffer('annual', 59.99)])).toBeNull();
  });
});
