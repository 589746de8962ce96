import { MONTHS_PER_YEAR } from '../calendar/localDate';
import type { Offer } from './types';

/** What the annual offer saves over a year of monthly payments, in whole percent, or null. */
export function computeAnnualSavingPercent(offers: Offer[]): number | null {
  const annual = offers.find(({ period }) => period === 'annual');
  const monthly = offers.find(({ period }) => period === 'monthly');
  if (!annual || !monthly) return null;
  const savingPercent = Math.round(100 * (1 - annual.price / (monthly.price * MONTHS_PER_YEAR)));
  return savingPercent > 0 ? savingPercent : null;
}
