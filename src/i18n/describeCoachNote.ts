import type { CoachNote, Observation } from '@/domain/coach/types';
import { getKmPerUnit } from '@/domain/units/distance';

import type { TextContext } from './describeWorkout';

export interface CoachNoteText {
  headline: string;
  body: string;
  tip: string;
}

export function describeCoachNote(note: CoachNote, text: TextContext): CoachNoteText {
  const { t, formatter } = text;
  const headlines = t(`coach.headlines.${note.finding}`, { returnObjects: true });
  const tips = t(`coach.tips.${note.tip}`, { returnObjects: true });
  return {
    headline: headlines[note.variantIndex] ?? '',
    body: note.observations
      .filter(({ unit = formatter.unit }) => unit === formatter.unit)
      .map((observation) => describeObservation(observation, text))
      .join(' '),
    tip: tips[note.variantIndex] ?? '',
  };
}

function describeObservation({ key, params = {} }: Observation, text: TextContext): string {
  const values = Object.entries(params).map(([name, value]) => [
    name,
    formatParam(name, value, text),
  ]);
  const replace: Record<string, string> = {
    ...Object.fromEntries(values),
    perUnit: text.formatter.paceUnitLabel,
  };
  return text.t(`coach.observations.${key}`, { replace });
}

function formatParam(name: string, value: number, { t, formatter }: TextContext): string {
  if (name.endsWith('Km')) return formatter.formatDistance(value);
  if (name.endsWith('Sec')) return formatter.formatElapsedTime(value);
  if (name.endsWith('Pace')) return formatter.formatPace(value);
  if (name.endsWith('Pct')) return formatter.formatPercent(value);
  if (name.endsWith('Gap')) {
    return t('coach.paceGap', {
      seconds: Math.round(value * getKmPerUnit(formatter.unit)),
      perUnit: formatter.paceUnitLabel,
    });
  }
  return formatter.formatNumber(value, 0);
}
