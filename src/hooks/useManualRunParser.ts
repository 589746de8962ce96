import {
  type ManualRunFields,
  type ManualRunResult,
  parseManualRun,
} from '@/domain/runs/parseManualRun';

import { useAppServices } from './useAppServices';
import { useFormatter } from './useFormatter';

/** Returns `parseManualRun` bound to the clock and the runner's unit. */
export function useManualRunParser(): (fields: ManualRunFields) => ManualRunResult {
  const { clock } = useAppServices();
  const { unit } = useFormatter();
  return (fields) =>
    parseManualRun(fields, { now: clock.now(), timeZone: clock.getTimeZone(), unit });
}
