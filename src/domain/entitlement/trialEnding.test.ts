import { expect, it } from 'vitest';

import { findTrialEndDate } from './trialEnding';

/** 01:00 on 2027-02-24 in Istanbul. */
const expiresAt = Date.UTC(2027, 1, 23, 22);
const trial = { status: 'active', source: 'trial', expiresAt, graceEndsAt: expiresAt } as const;

it.each([
  ['2027-02-21', null],
  ['2027-02-22', '2027-02-24'],
  ['2027-02-24', '2027-02-24'],
])('on %s returns %s', (today, expected) => {
  expect(findTrialEndDate(trial, today, 'Europe/Istanbul')).toBe(expected);
});

it('returns null for a paid subscription, which renews', () => {
  expect(findTrialEndDate({ ...trial, source: 'monthly' }, '2027-02-23', 'UTC')).toBeNull();
});
