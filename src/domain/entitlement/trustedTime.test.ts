import { describe, expect, it } from 'vitest';

import { advanceTimeAnchor, getTrustedTime } from './trustedTime';

const anchor = { trustedAt: 5000, deviceAt: 1000 };

describe('getTrustedTime', () => {
  it('adds the elapsed device time to the server time', () => {
    expect(getTrustedTime(anchor, 1300)).toBe(5300);
  });

  it('does not go back with the device clock', () => {
    expect(getTrustedTime(anchor, 200)).toBe(5000);
  });

  it('keeps running after the device clock was set back', () => {
    expect(getTrustedTime(advanceTimeAnchor(anchor, 200), 500)).toBe(5300);
  });
});
