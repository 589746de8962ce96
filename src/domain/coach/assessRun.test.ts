import { describe, expect, it } from 'vitest';

import { createPacedRun, type PacedPart } from '@dev/runs/createPacedRun';
import { createSplitRun } from '@dev/runs/createSplitRun';
import { toRunRecording, type FakeRun } from '@dev/runs/fakeRun';

import { addLocalDays } from '../calendar/localDate';
import type { PaceGuide } from '../fitness/types';
import { analyzeRecording } from '../runs/analyzeRecording';
import type { RunSummary } from '../runs/types';
import { createSingleBlock } from '../workouts/blocks';
import type { WorkoutNameKey } from '../workouts/textKeys';
import type { PaceZone, SessionType, WorkoutBlock } from '../workouts/types';
import { assessRun } from './assessRun';
import type { Assessment, CoachSession, ObservationKey } from './types';

const createRange = (fastSecPerKm: number, slowSecPerKm: number) => ({
  fastSecPerKm,
  slowSecPerKm,
});
const PACES: PaceGuide = {
  zones: {
    1: createRange(370, 400),
    2: createRange(340, 370),
    3: createRange(335, 345),
    4: createRange(295, 305),
    5: createRange(265, 275),
  },
  race: createRange(335, 345),
};

function createSession(
  type: SessionType,
  targetKm: number,
  paceZone: PaceZone,
  blocks: WorkoutBlock[],
  nameKey: WorkoutNameKey = 'easy',
): CoachSession {
  const workout = {
    name: { key: nameKey },
    reason: { key: 'easyAerobic' as const },
    paceZone,
    blocks,
  };
  return { type, targetKm, workout, paces: PACES, goalTimeSec: null };
}

const WARM_UP = createSingleBlock('warmUp', 2, 2);
const COOL_DOWN = createSingleBlock('coolDown', 2, 2);
const EASY = createSession('easy', 10, 2, [createSingleBlock('run', 10, 2)]);
const TEMPO = createSession('tempo', 8, 4, [WARM_UP, createSingleBlock('work', 4, 4), COOL_DOWN]);
const INTERVALS = createSession('intervals', 8.8, 5, [
  WARM_UP,
  {
    repeatCount: 4,
    steps: [
      { kind: 'work', distanceKm: 0.8, zone: 5 },
      { kind: 'recovery', distanceKm: 0.4, zone: 1 },
    ],
  },
  COOL_DOWN,
]);
const RACE = {
  ...createSession('race', 10, 4, [createSingleBlock('run', 10, 4)]),
  goalTimeSec: 3000,
};
const TOTALS_ONLY = { externalId: 'totals', start: 0, distanceKm: 10, durationSec: 3000 };

function analyzeFakeRun(run: FakeRun) {
  const { totals, detail } = analyzeRecording(toRunRecording(run), 0);
  return { ...totals, ...detail };
}

function assessFakeRun(
  run: FakeRun | PacedPart[],
  session: CoachSession | null = null,
  earlierRuns: RunSummary[] = [],
) {
  return assessRun({
    run: analyzeFakeRun(Array.isArray(run) ? createPacedRun(run) : run),
    session,
    earlierRuns,
  });
}

function findParams({ observations }: Assessment, key: ObservationKey) {
  const params = observations.find((observation) => observation.key === key)?.params;
  return (
    params &&
    Object.fromEntries(
      Object.entries(params).map(([name, value]) => [name, Math.round(value * 10) / 10]),
    )
  );
}

const listKeys = ({ observations }: Assessment) => observations.map(({ key }) => key);

function createRepeats(paces: number[]): PacedPart[] {
  return [
    [2, 355],
    ...paces.flatMap((pace): PacedPart[] => [
      [0.8, pace],
      [0.4, 400],
    ]),
    [2, 355],
  ];
}

describe('pacing', () => {
  it.each([
    [360, 'evenPace'],
    [345, 'negativeSplit'],
    [380, 'fade'],
  ])('classifies halves of 360 and %d s/km as %s', (secondPace, finding) => {
    expect(
      assessFakeRun([
        [3, 360],
        [3, secondPace],
      ]).finding,
    ).toBe(finding);
  });

  it('locates a late fade', () => {
    const assessment = assessFakeRun([
      [30, 330],
      [12, 400],
    ]);
    expect(findParams(assessment, 'lateFade')).toEqual({
      heldKm: 30,
      firstPace: 330,
      secondPace: 400,
    });
  });

  it('gives the split range of an uneven run in each unit', () => {
    const { finding, observations } = assessFakeRun(
      createSplitRun([330, 390, 330, 390, 390, 330, 390, 330]),
    );
    expect(finding).toBe('unevenPace');
    expect(observations.map(({ unit }) => unit)).toEqual(['km', 'mi', undefined]);
  });

  it('reports a 5 min stop', () => {
    const assessment = assessFakeRun([
      [3, 360],
      [0.02, 15_000],
      [3, 360],
    ]);
    expect(findParams(assessment, 'stops')).toEqual({ stoppedSec: 300 });
  });

  it('ignores a standstill after the last movement', () => {
    expect(
      assessFakeRun([
        [6, 360],
        [0.02, 15_000],
      ]).finding,
    ).toBe('evenPace');
  });
});

describe('heart-rate drift', () => {
  it('is 6.7 % for 140 then 150 bpm at constant pace', () => {
    const assessment = assessFakeRun([
      [4, 300, 140],
      [4, 300, 150],
    ]);
    expect(findParams(assessment, 'heartRateDrift')).toEqual({
      firstBpm: 140,
      secondBpm: 150,
      driftPct: 6.7,
    });
  });

  it.each<[string, PacedPart[]]>([
    [
      'under 40 min',
      [
        [4, 299, 140],
        [4, 299, 150],
      ],
    ],
    [
      'with a 10 % pace change',
      [
        [5, 330, 140],
        [5, 297, 170],
      ],
    ],
    [
      'with heart rate in one half only',
      [
        [5, 330, 140],
        [5, 330],
      ],
    ],
  ])('is not reported for a run %s', (_, parts) => {
    expect(listKeys(assessFakeRun(parts)).filter((key) => key.startsWith('heartRate'))).toEqual([]);
  });
});

describe('easy sessions', () => {
  it('reports 315 s/km as 25 s/km too fast', () => {
    const assessment = assessFakeRun([[10, 315]], EASY);
    expect(assessment.finding).toBe('easyTooFast');
    expect(findParams(assessment, 'easyTooFast')?.paceGap).toBe(25);
  });

  it.each([335, 355, 400])('accepts %d s/km', (pace) => {
    expect(assessFakeRun([[10, pace]], EASY).finding).toBe('easyControlled');
  });

  it('assesses no pace without a pace guide', () => {
    expect(assessFakeRun([[10, 315]], { ...EASY, paces: null }).finding).toBe('evenPace');
  });

  it('classifies repeats on an easy day as uneven', () => {
    expect(assessFakeRun(createRepeats([270, 270, 270, 270]), EASY).finding).toBe('unevenPace');
  });

  it('accepts uneven splits in a run-walk session', () => {
    const session = createSession('easy', 4, 2, [createSingleBlock('runWalk', 4, 2)], 'runWalk');
    expect(
      assessFakeRun(
        [
          [1, 400],
          [1, 600],
          [1, 400],
          [1, 700],
        ],
        session,
      ).finding,
    ).toBe('runWalk');
  });

  it('reports 2 km beyond the target', () => {
    expect(findParams(assessFakeRun([[12, 355]], EASY), 'overDistance')).toEqual({
      differenceKm: 2,
      targetKm: 10,
    });
  });
});

describe('workouts', () => {
  it.each([
    [[270, 270, 270, 270], 'repeatsEven'],
    [[260, 266, 274, 284], 'repeatsFade'],
    [[250, 250, 250, 250], 'workTooFast'],
    [[295, 295, 295, 295], 'workTooSlow'],
  ])('classifies repeats at %j as %s', (paces, finding) => {
    expect(assessFakeRun(createRepeats(paces), INTERVALS).finding).toBe(finding);
  });

  it('reports 3 repeats of a planned 4', () => {
    expect(
      findParams(assessFakeRun(createRepeats([270, 270, 270]), INTERVALS), 'repeatsPlanned'),
    ).toEqual({ repeatCount: 3, plannedCount: 4, workPace: 270 });
  });

  it('finds repeats without a session', () => {
    expect(findParams(assessFakeRun(createRepeats([270, 270, 270, 270, 270])), 'repeats')).toEqual({
      repeatCount: 5,
      workPace: 270,
    });
  });

  it('does not classify irregular surges as repeats', () => {
    const parts: PacedPart[] = [
      [1, 400],
      [0.3, 300],
      [1, 400],
      [1.5, 300],
      [1, 400],
      [0.6, 300],
      [1, 400],
    ];
    expect(listKeys(assessFakeRun(parts))).not.toContain('repeats');
  });

  it('measures a tempo without its warm-up and cool-down', () => {
    const assessment = assessFakeRun(
      [
        [2, 355],
        [4, 300],
        [2, 355],
      ],
      TEMPO,
    );
    expect(assessment.finding).toBe('workOnTarget');
    expect(findParams(assessment, 'sustained')).toEqual({
      workKm: 4,
      workPace: 300,
      easyPace: 355,
    });
  });

  it('reports a tempo session run at one easy pace', () => {
    expect(assessFakeRun([[8, 355]], TEMPO).finding).toBe('workNotFound');
  });

  it('accepts race pace that is 3 % faster than easy pace', () => {
    const session = createSession('tempo', 8, 3, [
      WARM_UP,
      createSingleBlock('work', 4, 3),
      COOL_DOWN,
    ]);
    expect(
      assessFakeRun(
        [
          [2, 350],
          [4, 340],
          [2, 350],
        ],
        session,
      ).finding,
    ).toBe('workOnTarget');
  });

  it('measures the fast finish of a long run', () => {
    const session = createSession('long', 20, 2, [
      createSingleBlock('run', 16, 2),
      createSingleBlock('work', 4, 3),
    ]);
    expect(
      findParams(
        assessFakeRun(
          [
            [16, 365],
            [4, 340],
          ],
          session,
        ),
        'finish',
      ),
    ).toEqual({ workKm: 4, workPace: 340, easyPace: 365 });
  });

  it('does not assess a workout from kilometre samples', () => {
    expect(
      assessFakeRun(createSplitRun([355, 355, 300, 300, 300, 300, 355, 355]), TEMPO).finding,
    ).toBe('totalsOnly');
  });
});

describe('races', () => {
  it.each([
    [300, 299, 'raceGoalMet'],
    [305, 305, 'raceWellPaced'],
    [295, 325, 'raceFade'],
  ])('classifies halves of %d and %d s/km as %s', (firstPace, secondPace, finding) => {
    expect(
      assessFakeRun(
        [
          [5, firstPace],
          [5, secondPace],
        ],
        RACE,
      ).finding,
    ).toBe(finding);
  });

  it('meets no goal with 8 km of 10', () => {
    expect(listKeys(assessFakeRun([[8, 300]], RACE))).toEqual(['raceResult', 'halves']);
  });
});

describe('missing and faulty data', () => {
  it('states only the totals of a run without samples', () => {
    expect(listKeys(assessFakeRun(TOTALS_ONLY))).toEqual(['summary', 'totalsOnly']);
  });

  it('gives a treadmill run without distance no pace', () => {
    expect(listKeys(assessFakeRun({ ...TOTALS_ONLY, distanceKm: 0 }))).toEqual(['noDistance']);
  });

  it('does not assess the pace of an estimate', () => {
    const run = { ...analyzeFakeRun(TOTALS_ONLY), isEstimate: true };
    expect(assessRun({ run, session: EASY, earlierRuns: [] }).finding).toBe('estimate');
  });

  it('reports a 95 s kilometre as a GPS jump, not as a fast easy run', () => {
    const assessment = assessFakeRun(createSplitRun([330, 325, 95, 335, 330]), EASY);
    expect(assessment.finding).toBe('gpsJump');
    expect(findParams(assessment, 'typicalSplit')).toEqual({ typicalPace: 330 });
  });

  it('leaves a 140 m jump out of the pace of its half', () => {
    const assessment = assessFakeRun([
      [6, 360],
      [0.14, 10],
      [2, 360],
    ]);
    expect(findParams(assessment, 'halves')).toEqual({ firstPace: 360, secondPace: 360 });
  });
});

describe('recent runs', () => {
  const createHistory = (runCount: number, firstAgeDays = 1): RunSummary[] =>
    Array.from({ length: runCount }, (_, index) => ({
      ...analyzeFakeRun({ ...TOTALS_ONLY, distanceKm: 6, durationSec: 2160, avgHr: 150 }),
      id: String(index),
      date: addLocalDays('2027-02-17', -firstAgeDays - index),
    }));

  it.each<[ObservationKey, PacedPart, object]>([
    ['longestRecent', [8, 360, 150], { differenceKm: 2 }],
    ['lowerHeartRate', [6, 360, 143], { averageBpm: 143, differenceBpm: 7 }],
    ['fasterThanUsual', [6, 330, 160], { paceGap: 30, usualPace: 360 }],
  ])('observes %s', (key, part, expected) => {
    expect(findParams(assessFakeRun([part], null, createHistory(5)), key)).toEqual(expected);
  });

  it.each([
    [4, 1],
    [5, 29],
  ])('makes no comparison with %d runs from %d days before', (runCount, firstAgeDays) => {
    expect(
      listKeys(assessFakeRun([[8, 360]], null, createHistory(runCount, firstAgeDays))),
    ).toEqual(['halves']);
  });
});
