import { getPlan } from '@/db/planQueries';
import { findCurrentRace } from '@/db/raceQueries';
import { getReminderPreference } from '@/db/reminderQueries';
import { getTrialExpiry } from '@/domain/entitlement/subscription';
import { listReminders, type Reminder } from '@/domain/reminder/reminderSchedule';

import type { AccountServices } from '../appServices';
import { readIsPro } from '../billing/readIsPro';
import { readSubscription } from '../billing/readSubscription';
import { getToday } from '../clock';

/** Returns the reminders that should be pending: none when they are off or the plan is hidden. */
export function readReminders({ db, clock }: Pick<AccountServices, 'db' | 'clock'>): Reminder[] {
  const { isEnabled, minuteOfDay } = getReminderPreference(db);
  const race = isEnabled && readIsPro({ db, clock }) ? findCurrentRace(db) : null;
  if (!race) return [];

  // Nothing cancels a notification while the app is closed, so none may outlast a trial.
  const trialExpiresAt = getTrialExpiry(readSubscription({ db, clock })) ?? Infinity;
  const today = getToday(clock);
  const sessions = getPlan(db, race.id).sessions.filter(({ date }) => date >= today);
  return listReminders(sessions, {
    minuteOfDay,
    nowMs: clock.now(),
    timeZone: clock.getTimeZone(),
  }).filter(({ triggerAtMs }) => triggerAtMs < trialExpiresAt);
}
