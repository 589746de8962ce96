import { readCsv } from './readCsv';
import { isLocalDate, type LocalDate } from '@/domain/calendar/localDate';
import type { PlanAction } from '@/services/plan/planActions';

export interface DatedAction {
  date: LocalDate;
  action: PlanAction;
}

const ACTION_FACTORIES = new Map<string, (date: LocalDate) => PlanAction>([
  ['slept_badly', () => ({ kind: 'sleptBadly' })],
  ['niggle_mild', () => ({ kind: 'niggle', niggle: 'mild' })],
  ['niggle_sore', () => ({ kind: 'niggle', niggle: 'sore' })],
  ['skip', (date) => ({ kind: 'skip', date })],
]);

export function readEventsFile(filePath: string): DatedAction[] {
  return readCsv(filePath, ['date', 'event']).map((row) => {
    const date = row.getText('date');
    if (!isLocalDate(date)) throw row.createRefusal('date', 'a date such as 2027-01-10');
    const eventName = row
      .getText('event')
      .toLowerCase()
      .replace(/[\s-]+/g, '_');
    const createAction = ACTION_FACTORIES.get(eventName);
    if (!createAction) {
      throw row.createRefusal('event', `one of ${[...ACTION_FACTORIES.keys()].join(', ')}`);
    }
    return { date, action: createAction(date) };
  });
}
