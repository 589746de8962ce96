import type { TextContext } from './describeWorkout';
import { SECONDS_PER_MINUTE } from '@/domain/calendar/localDate';
import type { FinishEstimate } from '@/domain/fitness/prediction';
import { requiresFuel } from '@/domain/fueling/carbRate';
import { computeStopDistance } from '@/domain/fueling/stopDistance';
import type {
  FuelPlan,
  FuelStop,
  GutScore,
  HourlyRates,
  PracticeNote,
} from '@/domain/fueling/types';
import { RACE_DISTANCE_KM, type Race } from '@/domain/plan/race';
import { convertFromKm } from '@/domain/units/distance';

type AmountUnit = `${'grams' | 'millilitres' | 'milligrams'}${'' | 'PerHour'}`;

export type TimelineKind = 'meal' | 'gel' | 'water' | 'salt' | 'caffeine' | 'finish';

export interface TimelineEntry {
  kind: TimelineKind;
  time: string;
  /** Null for the meal, which is before the start. */
  distance: string | null;
  title: string;
  hint: string;
}

export function describeQuantity(value: number, unit: AmountUnit, text: TextContext): string {
  return text.t(`fueling.amounts.${unit}`, { value: text.formatter.formatNumber(value) });
}

function joinItems(items: string[], { t }: TextContext): string {
  if (items.length < 2) return items.join('');
  return t('fueling.amounts.list', {
    items: items.slice(0, -1).join(', '),
    lastItem: items.at(-1),
  });
}

/** `4:00` would read as minutes and seconds for a short race, which gets `24 min`. */
export function describeFinishTime(durationSec: number, { formatter }: TextContext): string {
  return requiresFuel(durationSec)
    ? formatter.formatHoursMinutes(durationSec)
    : formatter.formatDuration(durationSec);
}

export function describeRaceTime(race: Race, finish: FinishEstimate, text: TextContext): string {
  return text.t(finish.source === 'goal' ? 'fueling.eyebrow.goal' : 'fueling.eyebrow.estimate', {
    race: text.t(`raceSetup.distances.${race.distance}`),
    time: describeFinishTime(finish.durationSec, text),
  });
}

export function describePackingList(plan: FuelPlan, text: TextContext): string {
  const { t } = text;
  const { gelCount, saltFreeGelCount, saltTabCount, caffeineMg } = plan;
  if (gelCount === 0) return t('fueling.plan.shortTitle');
  const items = [t('fueling.amounts.gels', { count: gelCount - saltFreeGelCount })];
  if (saltFreeGelCount > 0)
    items.push(t('fueling.amounts.saltFreeGels', { count: saltFreeGelCount }));
  if (saltTabCount > 0) items.push(t('fueling.amounts.saltTabs', { count: saltTabCount }));
  if (caffeineMg > 0) items.push(t('fueling.amounts.caffeine', { value: caffeineMg }));
  return t('fueling.plan.pack', { items: joinItems(items, text) });
}

export function describeRates(
  { carbsG, fluidMl, sodiumMg }: HourlyRates,
  text: TextContext,
): { label: string; value: string }[] {
  const { t } = text;
  return [
    { label: t('fueling.nutrients.carbs'), value: describeQuantity(carbsG, 'gramsPerHour', text) },
    {
      label: t('fueling.nutrients.fluid'),
      value: describeQuantity(fluidMl, 'millilitresPerHour', text),
    },
    {
      label: t('fueling.nutrients.sodium'),
      value: describeQuantity(sodiumMg, 'milligramsPerHour', text),
    },
  ];
}

export function describePracticeNote(
  { carbRateGPerHour, gelTimesMin, fluidMl }: PracticeNote,
  text: TextContext,
): { title: string; message: string } {
  const { t, formatter } = text;
  const count = gelTimesMin.length;
  return {
    title: t('fueling.note.title', {
      gels: t('fueling.amounts.gels', { count }),
      fluid: formatter.formatNumber(fluidMl),
    }),
    message: t('fueling.note.message', {
      times: t('fueling.note.times', { count, times: joinItems(gelTimesMin.map(String), text) }),
      rate: carbRateGPerHour,
    }),
  };
}

export function describeGutScore(score: GutScore, { t }: TextContext): string {
  return t('fueling.log.score', { score, name: t(`fueling.log.scores.score${score}`) });
}

function getStopKind({ caffeineMg, saltTabCount, gelNumber }: FuelStop): TimelineKind {
  if (caffeineMg > 0) return 'caffeine';
  if (saltTabCount > 0) return 'salt';
  return gelNumber === null ? 'water' : 'gel';
}

function describeStopTitle(stop: FuelStop, text: TextContext): string {
  const { t } = text;
  const { gelNumber, fluidMl, saltTabCount, caffeineMg } = stop;
  const caffeine = t('fueling.amounts.caffeine', { value: caffeineMg });
  if (fluidMl === 0) return caffeine;
  const parts = [
    gelNumber === null
      ? t('fueling.plan.stop.water')
      : t(stop.isGelSaltFree ? 'fueling.plan.stop.saltFreeGel' : 'fueling.plan.stop.gel', {
          number: gelNumber,
        }),
    describeQuantity(fluidMl, 'millilitres', text),
  ];
  if (saltTabCount > 0) parts.push(t('fueling.plan.stop.saltTab', { count: saltTabCount }));
  if (caffeineMg > 0) parts.push(caffeine);
  return parts.join(', ');
}

function describeStopHint(stop: FuelStop, plan: FuelPlan, { t, formatter }: TextContext): string {
  if (stop.caffeineMg > 0) return t('fueling.plan.hints.caffeine');
  if (stop.gelNumber === 1) {
    return t('fueling.plan.hints.firstGel', { carbs: formatter.formatNumber(plan.gel.carbsG) });
  }
  if (stop.gelNumber === plan.gelCount) return t('fueling.plan.hints.lastGel');
  if (stop.saltTabCount > 0) return t('fueling.plan.hints.salt');
  return t(stop.gelNumber === null ? 'fueling.plan.hints.water' : 'fueling.plan.hints.gel');
}

/** Lists the pre-race meal, each stop and the finish. */
export function describeTimeline(plan: FuelPlan, race: Race, text: TextContext): TimelineEntry[] {
  const { t, formatter } = text;
  const { carbsG: carbs, hoursBeforeStart: hours } = plan.meal;
  const raceDistance = convertFromKm(RACE_DISTANCE_KM[race.distance], formatter.unit);
  const describeMarker = (distance: number): string =>
    t('fueling.plan.marker', {
      unit: formatter.unitLabel,
      distance: formatter.formatNumber(distance),
    });
  return [
    {
      kind: 'meal',
      time: t('fueling.plan.mealTime', { hours }),
      distance: null,
      title: carbs === null ? t('fueling.plan.meal') : t('fueling.plan.mealWithCarbs', { carbs }),
      hint: t('fueling.plan.mealHint', { hours }),
    },
    ...plan.stops.map((stop) => ({
      kind: getStopKind(stop),
      time: formatter.formatHoursMinutes(stop.atMin * SECONDS_PER_MINUTE),
      distance: describeMarker(computeStopDistance(stop, plan.durationSec, raceDistance)),
      title: describeStopTitle(stop, text),
      hint: describeStopHint(stop, plan, text),
    })),
    {
      kind: 'finish',
      time: formatter.formatHoursMinutes(plan.durationSec),
      distance: describeMarker(raceDistance),
      title: t('fueling.plan.finish'),
      hint: t('fueling.plan.finishHint'),
    },
  ];
}
