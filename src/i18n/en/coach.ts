import type { Finding, ObservationKey, TipTopic } from '@/domain/coach/types';

type Variants = [string, string, string];

const headlines: Record<Finding, Variants> = {
  estimate: ['Done, and counted', 'Another one ticked off', 'You got it done'],
  noDistance: ['Time on your feet counts', 'Minutes in the bank', 'A run by the clock'],
  gpsJump: ['Your GPS lost its way', 'The signal jumped on this one', 'A run with a GPS glitch'],
  totalsOnly: ['Another run in the bank', 'The work is in', 'One more for the log'],
  shortRun: ['Short, and it counts', 'A quick one', 'Out the door is what matters'],
  runWalk: ['Run, walk, done', 'This is how endurance starts', 'Another step forward'],
  stops: ['A stop-start run', 'A run in several pieces', 'A run with time standing still'],
  easyTooFast: [
    'Too quick for an easy day',
    'Your easy run got ambitious',
    'Faster than today needed',
  ],
  easyControlled: ['Easy, just as planned', 'You kept it relaxed', 'An easy day done right'],
  longSteady: ['Long and steady', 'You held it together to the end', 'Real endurance work'],
  evenPace: ['Steady from start to finish', 'You found a rhythm and kept it', 'Nicely even'],
  unevenPace: ['Your pace moved around', 'A run of surges and lulls', 'The rhythm came and went'],
  negativeSplit: [
    'A patient start and a strong finish',
    'You saved the best for last',
    'Quicker on the way home',
  ],
  fade: ['The pace slipped later on', 'Quicker out than home', 'A slower finish than start'],
  heartRateDrift: [
    'Steady pace, rising effort',
    'Your heart worked harder late on',
    'The pace cost more as you went',
  ],
  repeatsEven: ['Repeats like clockwork', 'Strong to the last repeat', 'A well-judged set'],
  repeatsFade: [
    'The last repeat got heavy',
    'A fast start to the set',
    'The repeats slowed by the end',
  ],
  repeatsUneven: [
    'A mixed set of repeats',
    'Still finding your repeat pace',
    'Some repeats flew, some did not',
  ],
  sustainedEffort: [
    'A strong middle stretch',
    'You picked it up and held it',
    'A proper sustained effort',
  ],
  fastFinish: [
    'You finished fast on tired legs',
    'A strong close',
    'You had another gear at the end',
  ],
  workOnTarget: ['Right on the pace', 'You hit the target', 'Hard, and under control'],
  workTooFast: [
    'Faster than the session asked',
    'You ran ahead of the target',
    'More than today needed',
  ],
  workTooSlow: [
    'A little off the target',
    'The target was a stretch today',
    'Slower than planned, still useful',
  ],
  workNotFound: [
    'This one ran at one speed',
    'A run without the fast part',
    'Steadier than planned',
  ],
  raceGoalMet: ['You hit your goal', 'Goal met', 'The day you trained for'],
  raceWellPaced: ['A well-paced race', 'You raced with your head', 'Strong all the way'],
  raceFade: ['You hung on when it got hard', 'A hard-earned race', 'A tough second half'],
  raceFinished: ['Race day, done', 'You raced', 'A race in your legs'],
};

const observations: Record<ObservationKey, string> = {
  summary: 'You ran {{distanceKm}} in {{durationSec}}, at {{averagePace}}{{perUnit}}.',
  estimate:
    'The planned {{distanceKm}} counts towards your week. The figures came from your plan, so there is no real pace to read.',
  noDistance:
    'You ran for {{durationSec}} with no distance recorded, as often happens on a treadmill, so there is no pace to read.',
  averageHr: 'Your heart rate averaged {{averageBpm}}.',
  totalsOnly: 'There is too little detail to see how the pace changed along the way.',
  gpsJump:
    'About {{jumpKm}} was recorded faster than anyone can run, so the average pace may be off. That part sets no best.',
  typicalSplit: 'Away from it, your typical split was {{typicalPace}}{{perUnit}}.',
  splitTrend: 'It went from {{firstPace}} early on to {{lastPace}} in the last third.',
  runWalk:
    'That includes any walk breaks, which are part of the session, so uneven splits are fine.',
  stops: 'Stops added up to {{stoppedSec}}, and the paces that follow leave them out.',
  halves: 'You ran the first half at {{firstPace}}{{perUnit}} and the second at {{secondPace}}.',
  halvesFaster:
    'You went out at {{firstPace}}{{perUnit}} and ran the second half quicker, at {{secondPace}}.',
  halvesSlower:
    'You ran the first half at {{firstPace}}{{perUnit}}, then slowed to {{secondPace}} in the second.',
  lateFade:
    'You averaged {{firstPace}}{{perUnit}} for the first {{heldKm}}, then {{secondPace}} from there to the end.',
  splitRange: 'Your splits ranged from {{fastPace}} to {{slowPace}}{{perUnit}}.',
  heartRateSteady:
    'Your heart rate stayed in step with your pace: {{firstBpm}} in the first half, {{secondBpm}} in the second.',
  heartRateDrift:
    'Your heart rate rose from {{firstBpm}} to {{secondBpm}}, so each beat carried you {{driftPct}} less far in the second half.',
  easyTooFast:
    'You averaged {{averagePace}}{{perUnit}}, which is {{paceGap}} quicker than the planned {{fastPace}}–{{slowPace}}.',
  easyInRange:
    'You averaged {{averagePace}}{{perUnit}}, inside the planned {{fastPace}}–{{slowPace}}.',
  easyNearRange:
    'You averaged {{averagePace}}{{perUnit}}, just ahead of the planned {{fastPace}}–{{slowPace}}.',
  easySlower:
    'You averaged {{averagePace}}{{perUnit}}, gentler than the planned {{fastPace}}–{{slowPace}}, and that is fine.',
  repeats: 'You ran {{repeatCount}} fast repeats at about {{workPace}}{{perUnit}}.',
  repeatsPlanned:
    'The recording shows {{repeatCount}} fast stretches at about {{workPace}}{{perUnit}}, where the plan had {{plannedCount}}.',
  repeatsRange: 'The quickest was {{fastPace}} and the slowest {{slowPace}}.',
  repeatsFade: 'The first was {{firstPace}} and the last {{lastPace}}.',
  sustained:
    'You held {{workPace}}{{perUnit}} for about {{workKm}}, and ran the rest at {{easyPace}}.',
  plannedWork:
    'Where the session asked for faster running, you averaged {{workPace}}{{perUnit}}, against {{easyPace}} for the rest.',
  finish: 'After cruising at {{easyPace}}{{perUnit}}, you ran the last {{workKm}} at {{workPace}}.',
  workNotFound:
    'The faster running in the session does not stand out from the rest. The distance still counts.',
  targetMet: 'That matches the target of {{fastPace}}–{{slowPace}} well.',
  targetFaster: 'That is {{paceGap}} quicker than the target of {{fastPace}}–{{slowPace}}.',
  targetSlower: 'That is {{paceGap}} slower than the target of {{fastPace}}–{{slowPace}}.',
  raceResult: 'You raced {{distanceKm}} in {{durationSec}}, at {{averagePace}}{{perUnit}}.',
  raceTime: 'Your watch ran for {{durationSec}}.',
  goalMet: 'That meets your goal of {{goalSec}}.',
  goalMissed: 'That is {{differenceSec}} outside your goal of {{goalSec}}.',
  overDistance: 'You went {{differenceKm}} past the planned {{targetKm}}.',
  underDistance:
    'You finished {{differenceKm}} short of the planned {{targetKm}}, and there is nothing to make up.',
  longestRecent: 'It was your longest run in four weeks, by {{differenceKm}}.',
  lowerHeartRate:
    'At {{averageBpm}}, your average heart rate was {{differenceBpm}} beats below recent runs at this pace.',
  fasterThanUsual:
    'Overall it was {{paceGap}} quicker than your usual {{usualPace}} of the last four weeks.',
  slowerThanUsual:
    'Overall it was {{paceGap}} gentler than your usual {{usualPace}} of the last four weeks.',
};

const tips: Record<TipTopic, Variants> = {
  record: [
    'Record the next one with a watch or app that shares splits, to see how you paced it.',
    'Next time, check your time at halfway and try to come home a touch quicker.',
    'On your next easy run, say a full sentence out loud. If you cannot, slow down.',
  ],
  calibrate: [
    'Use your watch’s indoor run mode next time, so that it records a distance.',
    'Indoors, run by effort: easy means that you can talk in full sentences.',
    'On a treadmill, point a fan at yourself. Heat makes the same pace feel harder.',
  ],
  gps: [
    'Before you start, wait in the open until your watch or phone has a GPS fix.',
    'Turn off battery saving while you record. It can interrupt the GPS.',
    'Among tall buildings or in tunnels, trust your effort over the pace on screen.',
  ],
  build: [
    'Next time, add five relaxed minutes at a pace where you can talk.',
    'Pick the day of your next run now. Regular beats long.',
    'Start the next one with a few minutes of brisk walking.',
  ],
  runWalk: [
    'Take each walk break on time, before you feel that you need it.',
    'Keep the running parts slow enough to talk.',
    'Walk briskly in the breaks, so that starting again feels smooth.',
  ],
  stops: [
    'If the stops were for breath, start slower and see how far you get in one go.',
    'Try a loop with no crossings next time, to settle into a rhythm.',
    'When you need a break, try walking for a minute instead of standing.',
  ],
  slowDown: [
    'Next easy day, slow down until you can talk in full sentences. It leaves more for the hard days.',
    'Run the first ten minutes slower than feels natural, and stay there.',
    'Set a pace alert at the fast end of your easy range, and treat it as a limit.',
  ],
  form: [
    'Next time, check your shoulders and hands every ten minutes, and let them loosen.',
    'Try a stretch without looking at your watch, and see if you hold the pace by feel.',
    'Listen to your feet for a minute on the next run, and make them a little quieter.',
  ],
  startSlower: [
    'Unless hills or wind explain it, run the first ten minutes slower next time.',
    'Start your next run at the pace that you finished this one.',
    'Aim to reach halfway feeling that you have barely begun.',
  ],
  evenEffort: [
    'On hills, a changing pace is right: keep your breathing even instead.',
    'Try a flat route next time, and settle on one pace in the first ten minutes.',
    'When you feel like surging, hold back and save it for the last five minutes.',
  ],
  fuel: [
    'On a run this long, start a little slower and take fuel from the first half hour.',
    'Next time, run the first third slower than you want to, and eat before you feel empty.',
    'Have a carbohydrate-rich meal a few hours before, and keep the first half gentle.',
  ],
  drift: [
    'Heat, thirst and tiredness can all do this. Start a little slower next time, and drink to thirst.',
    'Next time, let the pace ease when your heart rate starts to climb.',
    'Try a cooler hour or one layer fewer, and compare your second half.',
  ],
  recover: [
    'Keep your next run really easy, so that this one turns into fitness.',
    'After a run like this, eat some carbohydrate and protein within a couple of hours.',
    'Give yourself an early night after runs like this. Sleep is when you adapt.',
  ],
  firstRepeat: [
    'Make the first repeat your slowest next time. It should feel almost too easy.',
    'Check your pace early in each repeat, while there is time to adjust.',
    'Take the recoveries slower, so that each repeat starts fresh.',
  ],
  holdTarget: [
    'Stay at the target even when you feel good. Faster mostly adds recovery time.',
    'Start the fast part at the slow end of the range, and finish with something left.',
    'Check your pace one minute into the fast part, and ease off if you are ahead.',
  ],
  byEffort: [
    'On a heavy day, go by effort: hard enough that you can say only a few words.',
    'Look over the session’s steps before you leave, and pick a flat stretch for the fast part.',
    'Keep the day before your next hard session very easy.',
  ],
  afterRace: [
    'Rest or walk until your legs feel normal, then start back with easy runs.',
    'Write down what worked while it is fresh: the pace, the breakfast, the kit.',
    'Eat well, sleep long, and keep your next runs short and easy.',
  ],
};

export const coach = {
  label: 'Coach',
  tipLabel: 'One thing to try',
  paceGap: '{{seconds}} s{{perUnit}}',
  locked: {
    badge: 'Pro',
    title: 'Hear what this run says',
    message:
      'The coach reads your pacing and heart rate, and gives you one thing to try next time.',
    action: 'Unlock the coach',
  },
  headlines,
  observations,
  tips,
};
