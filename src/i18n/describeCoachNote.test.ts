import { expect, it } from 'vitest';

import type { CoachNote } from '@/domain/coach/types';

import { describeCoachNote } from './describeCoachNote';
import { coach as en } from './en/coach';
import { createFormatter } from './formatter';
import { i18n } from './i18n';
import { coach as tr } from './tr/coach';

const NOTE: CoachNote = {
  finding: 'easyTooFast',
  tip: 'slowDown',
  variantIndex: 1,
  observations: [
    { key: 'easyTooFast', params: { averagePace: 315, paceGap: 25, fastPace: 340, slowPace: 370 } },
    { key: 'longestRecent', params: { differenceKm: 2.4 }, unit: 'mi' },
  ],
};

it('describes a note in English and km', () => {
  expect(
    describeCoachNote(NOTE, { t: i18n.getFixedT('en'), formatter: createFormatter('en', 'km') }),
  ).toEqual({
    headline: 'Your easy run got ambitious',
    body: 'You averaged 5:15/km, which is 25 s/km quicker than the planned 5:40–6:10.',
    tip: 'Run the first ten minutes slower than feels natural, and stay there.',
  });
});

it('describes the same note in Turkish and miles', () => {
  const text = { t: i18n.getFixedT('tr'), formatter: createFormatter('tr', 'mi') };
  expect(describeCoachNote(NOTE, text).body).toBe(
    'Ortalaman 8:27/mil; planlanan aralıktan (9:07–9:55) 40 sn/mil daha hızlı. Bu, 1,5 mil farkla son dört haftanın en uzun koşusu.',
  );
});

it('uses the same parameters in both languages', () => {
  const listParams = (texts: Record<string, string>) =>
    Object.fromEntries(
      Object.entries(texts).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
    );
  expect(listParams(tr.observations)).toEqual(listParams(en.observations));
});
