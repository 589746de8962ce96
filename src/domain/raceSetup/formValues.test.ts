import { describe, expect, it } from 'vitest';

import { getGoalTimeForDistance } from './formValues';

const SAVED_VALUES = { distance: 'marathon', goalTime: '4:00:00' } as const;

describe('getGoalTimeForDistance', () => {
  it('clears the saved marathon goal for a half marathon', () => {
    expect(getGoalTimeForDistance('half', SAVED_VALUES, SAVED_VALUES)).toBe('');
  });

  it('restores the saved goal with its distance', () => {
    const values = { distance: 'half', goalTime: '' } as const;
    expect(getGoalTimeForDistance('marathon', values, SAVED_VALUES)).toBe('4:00:00');
  });

  it('keeps a goal that the runner has just typed', () => {
    const values = { distance: 'marathon', goalTime: '1:50' } as const;
    expect(getGoalTimeForDistance('half', values, SAVED_VALUES)).toBe('1:50');
  });
});
