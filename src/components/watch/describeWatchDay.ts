import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Medal from 'lucide-react-native/icons/medal';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { sessionIcons } from '@/components/shared/icons';
import { colors, sessionColors } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { ProfileStep } from '@/domain/today/workoutShape';
import type { WatchDay, WatchRun, WatchSession, WatchSnapshot } from '@/domain/watch/types';
import { describeAmountParts, describeDay, describePrescription } from '@/i18n/describeSession';
import { describeWorkoutName, type TextContext } from '@/i18n/describeWorkout';

/** The parts of the face below its header, from top to bottom. */
export interface FaceContent {
  icon: LucideIcon;
  color: string;
  title: string;
  figure?: { value: string; unit?: string; isStruck?: boolean };
  steps?: ProfileStep[];
  message?: string;
  /** One line of figures. */
  detail?: string;
}

type DayOfKind<Kind> = Extract<WatchDay, { kind: Kind }>;

export function describeWatchDay(snapshot: WatchSnapshot, text: TextContext): FaceContent {
  const { t, formatter } = text;
  const { day, date, readiness } = snapshot;
  switch (day.kind) {
    case 'run':
      return {
        icon: sessionIcons[day.session.type],
        color: sessionColors[day.session.type],
        title: describeRunTitle(day.session, text),
        figure: describeAmountParts(day.session, text),
        steps: day.steps,
        detail: readiness === 'recovering' ? t('watch.face.painFree') : describePace(day, text),
      };
    case 'raceDay':
      return describeRaceDay(day, text);
    case 'rest':
      return {
        icon: sessionIcons.rest,
        color: sessionColors.rest,
        title: t('watch.face.restTitle'),
        figure: { value: t('today.card.rest') },
        ...describeNextSession(day.nextSession, date, text),
      };
    case 'skipped':
      return {
        icon: SkipForward,
        color: colors.secondary,
        title: t('today.statuses.skipped'),
        figure: { ...describeAmountParts(day.session, text), isStruck: true },
        ...describeNextSession(day.nextSession, date, text),
      };
    case 'done':
      return {
        icon: Check,
        color: colors.accent,
        title: t('today.statuses.done'),
        ...describeRun(day.run, text),
      };
    case 'afterRace':
      return describeAfterRace(day, text);
    case 'outdated':
      return {
        icon: RefreshCw,
        color: colors.secondary,
        title: t('watch.face.outdated.title'),
        message: t('watch.face.outdated.message'),
      };
    case 'beforePlan':
      return {
        icon: Flag,
        color: colors.accent,
        title: t('watch.face.beforePlan'),
        figure: { value: formatter.formatDate(day.startDate, 'dayMonth') },
      };
    case 'noRace':
      return {
        icon: Flag,
        color: colors.accent,
        title: t('watch.face.noRace.title'),
        message: t('watch.face.noRace.message'),
      };
    case 'free':
      return describeFreeDay(day, date, text);
  }
}

/** Repeats are named, since the pace is theirs. Other workout names do not fit one line. */
function describeRunTitle({ type, workout }: WatchSession, text: TextContext): string {
  return workout.name.key === 'repeats'
    ? describeWorkoutName(workout, text)
    : text.t(`today.types.${type}`);
}

function describePace(day: DayOfKind<'run' | 'raceDay'>, { t, formatter }: TextContext): string {
  if (!day.paceRange) return t('watch.face.byFeel', { zone: day.session.workout.paceZone });
  const { fastSecPerKm, slowSecPerKm } = day.paceRange;
  return `${formatter.formatPaceRange(fastSecPerKm, slowSecPerKm)} ${formatter.paceUnitLabel}`;
}

function describeNextSession(
  session: WatchSession | null,
  today: LocalDate,
  text: TextContext,
): Pick<FaceContent, 'message' | 'detail'> {
  if (!session) return { message: text.t('watch.face.restMessage') };
  return {
    message: text.t('watch.face.next', { day: describeDay(session.date, today, text) }),
    detail: describePrescription(session, text),
  };
}

function describeRun(
  { distanceKm, durationSec, isEstimate }: WatchRun,
  { formatter }: TextContext,
): Pick<FaceContent, 'figure' | 'detail'> {
  const time = formatter.formatElapsedTime(durationSec);
  if (distanceKm === 0) return { figure: { value: time } };
  const pace = `${formatter.formatPace(durationSec / distanceKm)}${formatter.paceUnitLabel}`;
  return {
    figure: { value: formatter.formatDistanceValue(distanceKm), unit: formatter.unitLabel },
    detail: isEstimate ? undefined : `${time} · ${pace}`,
  };
}

function describeRaceDay(day: DayOfKind<'raceDay'>, text: TextContext): FaceContent {
  const { t, formatter } = text;
  const goalTime = day.goalTimeSec === null ? null : formatter.formatElapsedTime(day.goalTimeSec);
  return {
    icon: sessionIcons.race,
    color: sessionColors.race,
    title: t('today.header.raceDay'),
    figure: describeAmountParts(day.session, text),
    message: goalTime === null ? undefined : t('watch.face.goal', { time: goalTime }),
    detail: describePace(day, text),
  };
}

function describeAfterRace(day: DayOfKind<'afterRace'>, text: TextContext): FaceContent {
  const { t, formatter } = text;
  const message = t(`watch.face.recovery.${day.recoveryStage}`);
  if (day.finishSec === null) {
    return { icon: Leaf, color: colors.info, title: t('watch.face.afterRace'), message };
  }
  return {
    icon: Medal,
    color: colors.accent,
    title: t('today.afterRace.finished'),
    figure: { value: formatter.formatElapsedTime(day.finishSec) },
    message,
  };
}

function describeFreeDay(
  { lastRun }: DayOfKind<'free'>,
  today: LocalDate,
  text: TextContext,
): FaceContent {
  const { t } = text;
  const content = { icon: Footprints, color: colors.accent };
  if (!lastRun) {
    return { ...content, title: t('today.lastRun.emptyTitle'), message: t('watch.face.pro') };
  }
  return {
    ...content,
    title: t('today.lastRun.title'),
    message: describeDay(lastRun.date, today, text),
    ...describeRun(lastRun, text),
  };
}
