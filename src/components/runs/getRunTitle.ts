import type { TFunction } from 'i18next';

import { MS_PER_MINUTE } from '@/domain/calendar/localDate';
import type { RunSummary } from '@/domain/runs/types';

const DAY_PERIODS = [
  { endHour: 4, name: 'night' },
  { endHour: 12, name: 'morning' },
  { endHour: 17, name: 'afternoon' },
  { endHour: 22, name: 'evening' },
] as const;

/** Names a run by its local start time. A manual run may have no real start time. */
export function getRunTitle(
  run: Pick<RunSummary, 'source' | 'start' | 'utcOffsetMin'>,
  t: TFunction,
): string {
  if (run.source === 'manual') return t('runs.row.manual');
  const hour = new Date(run.start + run.utcOffsetMin * MS_PER_MINUTE).getUTCHours();
  return t(`runs.row.${DAY_PERIODS.find(({ endHour }) => hour < endHour)?.name ?? 'night'}`);
}
