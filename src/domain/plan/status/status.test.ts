import { describe, expect, it } from 'vitest';

import { followTestPlan, type PlanDriver } from '@dev/plan/PlanDriver';

import { getGapSummary } from './gapSummary';
import { getIllnessState, getSoreNiggleState } from './healthStatus';
import { findRepeatedlyMissedWeekday } from './missedWeekday';

describe('getSoreNiggleState', () => {
  const getState = ({ input, today }: PlanDriver) => getSoreNiggleState(input.dayChecks, today);
  const reportSore = () => followTestPlan('2027-01-12').report({ niggle: 'sore' });

  it('asks for a follow-up on the next morning', () => {
    expect(getState(reportSore().openOn('2027-01-13'))).toEqual({
      dayCount: 2,
      isFollowUpDue: true,
      shouldPromptRest: false,
    });
  });

  it.each([
    ['2027-01-14', false],
    ['2027-01-15', true],
  ])('sets shouldPromptRest for a niggle still sore on %s to %s', (date, expected) => {
    expect(getState(reportSore().openOn(date).report({ niggle: 'sore' }))).toMatchObject({
      isFollowUpDue: false,
      shouldPromptRest: expected,
    });
  });

  it.each(['none', 'mild'] as const)('is cleared by a report of %s', (niggle) => {
    expect(getState(reportSore().openOn('2027-01-13').report({ niggle }))).toBeNull();
  });
});

describe('getIllnessState', () => {
  const reportIllness = () =>
    followTestPlan('2027-01-12').addEdit({ kind: 'illnessStart' }).openOn('2027-01-14');

  it('counts the days of an illness under way', () => {
    expect(getIllnessState(reportIllness().input.edits, '2027-01-14')).toEqual({ dayCount: 3 });
  });

  it('is null after recovery', () => {
    const { edits } = reportIllness().addEdit({ kind: 'illnessEnd' }).input;
    expect(getIllnessState(edits, '2027-01-14')).toBeNull();
  });
});

describe('getGapSummary', () => {
  const getSummary = (date: string) => {
    const { input, plan } = followTestPlan('2027-01-11').openOn(date);
    return getGapSummary(input.race, plan, input.runs, date);
  };

  it('is null after six days without running', () => {
    expect(getSummary('2027-01-17')).toBeNull();
  });

  it('gives the length of a 14-day gap and the distance of the week after it', () => {
    expect(getSummary('2027-01-25')).toMatchObject({
      startDate: '2027-01-11',
      dayCount: 14,
      resumeWeekKm: 28,
    });
  });
});

describe('findRepeatedlyMissedWeekday', () => {
  const findAfterMissing = (dates: string[]) => {
    const driver = followTestPlan('2027-01-04');
    for (const date of dates) driver.followUntil(date).addEdit({ kind: 'skip', date });
    return findRepeatedlyMissedWeekday(driver.followUntil('2027-01-25').plan, '2027-01-25');
  };

  it('finds a weekday missed in three consecutive weeks', () => {
    expect(findAfterMissing(['2027-01-05', '2027-01-12', '2027-01-19'])).toBe(2);
  });

  it('is null after two weeks', () => {
    expect(findAfterMissing(['2027-01-12', '2027-01-19'])).toBeNull();
  });

  it('is null where every run was missed', () => {
    const { plan } = followTestPlan('2027-01-04').openOn('2027-01-25');
    expect(findRepeatedlyMissedWeekday(plan, '2027-01-25')).toBeNull();
  });
});
