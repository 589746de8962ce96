export type WorkoutNameKey =
  | 'rest'
  | 'easy'
  | 'recovery'
  | 'easyStrides'
  | 'shakeout'
  | 'long'
  | 'longRacePaceFinish'
  | 'longSteadyFinish'
  | 'longRunWalk'
  | 'runWalk'
  | 'tempo'
  | 'tempoRepeats'
  | 'repeats'
  | 'racePace'
  | 'racePaceRepeats'
  | 'race'
  | 'tuneUp';

type RestReasonKey =
  | 'restBeforeRace'
  | 'restAfterRace'
  | 'restAfterLong'
  | 'restAfterHard'
  | 'restAfterTempo'
  | 'restAfterIntervals'
  | 'restBeforeLong'
  | 'restBeforeTempo'
  | 'restBeforeIntervals'
  | 'restLeadIn'
  | 'restStepBack'
  | 'restTaper'
  | 'restAdaptation'
  | 'restTendons'
  | 'restSleep'
  | 'restWalk'
  | 'restFood'
  | 'restMobility'
  | 'restConsistency';

type EasyReasonKey =
  | 'easyAfterRace'
  | 'easyAfterLong'
  | 'easyAfterHard'
  | 'easyAfterTempo'
  | 'easyAfterIntervals'
  | 'easyBeforeLong'
  | 'easyBeforePeakLong'
  | 'easyBeforeTempo'
  | 'easyBeforeIntervals'
  | 'easyLeadIn'
  | 'easyStepBack'
  | 'easyTaper'
  | 'easyAerobic'
  | 'easyDurability'
  | 'easyConversation'
  | 'easyRelaxed'
  | 'easyRoutine'
  | 'easyReserve'
  | 'easyEnjoyment'
  | 'stridesForm'
  | 'stridesTurnover'
  | 'stridesEconomy'
  | 'shakeout';

type LongReasonKey =
  | 'longFirst'
  | 'longStepBack'
  | 'longTaper'
  | 'longTimeOnFeet'
  | 'longSlowStart'
  | 'longEndurance'
  | 'longFatigue'
  | 'longEvenEffort'
  | 'longCountdown'
  | 'longRehearsal'
  | 'longConfidence'
  | 'longRacePaceFinish'
  | 'longSteadyFinish'
  | 'longRunWalk';

type HardReasonKey =
  | 'tempoIntroduction'
  | 'tempoRepeats'
  | 'tempoContinuous'
  | 'tempoStepBack'
  | 'tempoRacePace'
  | 'tempoTaper'
  | 'intervalsShort'
  | 'intervalsLong'
  | 'intervalsEconomy'
  | 'intervalsStepBack'
  | 'intervalsRacePace'
  | 'intervalsTaper'
  | 'sharpener';

type RunWalkReasonKey =
  | 'runWalkFirst'
  | 'runWalkProgress'
  | 'runWalkRepeat'
  | 'runWalkReturn'
  | 'runWalkSlow'
  | 'runWalkBreaks'
  | 'runWalkHabit'
  | 'runWalkLong'
  | 'firstContinuous';

type RaceReasonKey =
  'race5k' | 'race10k' | 'raceHalf' | 'raceMarathon' | 'raceNovice' | 'raceRunWalk' | 'raceTuneUp';

export type WorkoutReasonKey =
  RestReasonKey | EasyReasonKey | LongReasonKey | HardReasonKey | RunWalkReasonKey | RaceReasonKey;
