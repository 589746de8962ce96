import { seedTraining } from '@dev/scenarios/seedTraining';
import { createTestEnvironment, type TestOptions } from '@dev/testing/createTestServices';
import { generateFakeNights } from '@dev/nights-fake';
import { expect, it } from 'vitest';

import type { ReminderPreference } from '@/domain/reminder/reminderSchedule';
import type { DistanceUnit } from '@/domain/units/distance';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

import { applyPlanAction } from '../plan/planActions';
import { deleteRace } from '../plan/deleteRace';
import { syncDay } from '../syncDay';
import { readReminders } from './readReminders';
import { scheduleReminders } from './scheduleReminders';
import { updateReminder } from './updateReminder';

/** The clock stands at 07:04, and the reminder is set for 08:00. */
async function createFixture(preference: Partial<ReminderPreference> = {}, options?: TestOptions) {
  const environment = createTestEnvironment(options);
  const services = await seedTraining(environment, { historyWeekCount: 4 });
  await updateReminder(services, { isEnabled: true, minuteOfDay: 480, ...preference }, 'Reminder');

  async function listScheduled(language: Language = 'en', unit: DistanceUnit = 'km') {
    const text = { t: i18n.getFixedT(language), formatter: createFormatter(language, unit) };
    await scheduleReminders(services, readReminders(services), text);
    return environment.notifications.state.scheduled;
  }
  return { ...environment, services, listScheduled };
}

it.each([
  [480, '2027-02-17', '2027-02-23'],
  [420, '2027-02-18', '2027-02-24'],
])('schedules seven reminders at minute %i, from %s to %s', async (minuteOfDay, first, last) => {
  const { listScheduled } = await createFixture({ minuteOfDay });
  const ids = (await listScheduled()).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([7, first, last]);
});

it('keeps the local time across a daylight saving change', async () => {
  const { listScheduled } = await createFixture(
    {},
    { today: '2027-03-24', timeZone: 'Europe/London' },
  );
  const triggers = (await listScheduled()).map(({ triggerAtMs }) =>
    new Date(triggerAtMs).toISOString(),
  );
  expect(triggers.slice(3, 5)).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
});

it('writes the title in the language and unit of the runner', async () => {
  const { listScheduled } = await createFixture();
  expect((await listScheduled('tr', 'mi'))[0]?.title).toMatch(/^Bugün: .+ · toplam \d+(,\d)? mil$/);
});

it('gives a run-walk session in minutes', async () => {
  const environment = createTestEnvironment();
  const services = await seedTraining(environment, {
    weeklyKm: 0,
    daysToRace: 67,
    setup: { distance: '5k', goalTimeSec: null, runDays: [3, 5, 0] },
  });
  await updateReminder(services, { isEnabled: true, minuteOfDay: 480 }, 'Reminder');
  const text = { t: i18n.getFixedT('en'), formatter: createFormatter('en', 'km') };
  await scheduleReminders(services, readReminders(services), text);
  expect(environment.notifications.state.scheduled[0]?.title).toMatch(/ · \d+ min in total$/);
});

it('gives the reason for a change as the body', async () => {
  const { services, listScheduled } = await createFixture();
  applyPlanAction(services, { kind: 'niggle', niggle: 'sore' });
  expect((await listScheduled())[1]?.body).toBe(i18n.t('changes.reasons.soreRest'));
});

it('does not state readiness for a session that readiness changed', async () => {
  const { services, clock, health, listScheduled } = await createFixture();
  const tempoDate =
    readReminders(services).find(({ session }) => session.type === 'tempo')?.session.date ?? '';
  clock.setDate(tempoDate);
  health.addNights(generateFakeNights(tempoDate, 1, { restingHr: 58 }));
  await syncDay(services);
  expect(readReminders(services)[0]?.session.changeReason).toBe('readiness');
  expect((await listScheduled())[0]?.body).not.toBe(i18n.t('changes.reasons.readiness'));
});

it('leaves out a skipped session', async () => {
  const { services, listScheduled } = await createFixture();
  applyPlanAction(services, { kind: 'skip', date: '2027-02-17' });
  expect((await listScheduled())[0]?.id).toBe('2027-02-18');
});

it('cancels the reminders when the race is deleted', async () => {
  const { services, listScheduled } = await createFixture();
  await listScheduled();
  deleteRace(services);
  expect(await listScheduled()).toEqual([]);
});

it('schedules nothing for a runner whose trial has ended', async () => {
  const environment = createTestEnvironment();
  const services = await seedTraining(environment, { account: { tier: 'trial' }, daysToRace: 109 });
  await updateReminder(services, { isEnabled: true }, 'Reminder');
  expect(readReminders(services)).not.toEqual([]);
  environment.clock.addDays(14);
  expect(readReminders(services)).toEqual([]);
});

it('schedules nothing past the end of a trial', async () => {
  const environment = createTestEnvironment();
  const services = await seedTraining(environment, { account: { tier: 'trial' }, daysToRace: 109 });
  await updateReminder(services, { isEnabled: true, minuteOfDay: 480 }, 'Reminder');
  environment.clock.setDate('2027-02-22');
  expect(readReminders(services).at(-1)?.session.date).toBe('2027-02-23');
});

it('schedules past the end of a subscription period, since it renews', async () => {
  const environment = createTestEnvironment();
  const services = await seedTraining(environment, { daysToRace: 400, leadDayCount: 400 });
  await updateReminder(services, { isEnabled: true, minuteOfDay: 480 }, 'Reminder');
  environment.clock.addDays(363);
  expect(readReminders(services)).toHaveLength(7);
});
