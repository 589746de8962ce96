import { generateFakeNights, type FakeNight } from '@dev/nights-fake';
import { createTestServices } from '@dev/testing/createTestServices';
import { expect, it } from 'vitest';

import { listDayChecks, upsertDayReport } from '@/db/dayCheckQueries';

import { connectHealth } from '../runs/connectHealth';
import { readHealthStatus } from '../runs/readHealthStatus';
import { importNights } from './importNights';
import { readReadiness } from './readReadiness';

const TODAY = '2027-02-17';

async function createConnectedServices(nights: FakeNight[], timeZone?: string) {
  const services = await createTestServices({ today: TODAY, timeZone });
  services.health.addNights(nights);
  await connectHealth(services);
  return services;
}

it.each(['Pacific/Auckland', 'Europe/Istanbul', 'America/Los_Angeles'])(
  'stores 15 nights and a readiness on the first import in %s',
  async (timeZone) => {
    const services = await createConnectedServices(generateFakeNights(TODAY, 30), timeZone);
    await importNights(services);
    const checks = listDayChecks(services.db, '2027-01-01', '2027-03-01');
    expect([checks[0]?.date, checks.length, checks.at(-1)?.readiness]).toEqual([
      '2027-02-03',
      15,
      'go',
    ]);
  },
);

it('stores a replaced resting heart rate and keeps the day easy', async () => {
  const services = await createConnectedServices(generateFakeNights(TODAY, 15));
  for (const restingHr of [56, 51]) {
    services.health.addNights(generateFakeNights(TODAY, 1, { restingHr }));
    await importNights(services);
  }
  expect(listDayChecks(services.db, TODAY, TODAY)).toMatchObject([
    { restingHr: 51, readiness: 'easy' },
  ]);
});

it('rereads yesterday, and assesses the new day without its easy', async () => {
  const services = await createConnectedServices(generateFakeNights('2027-02-18', 16));
  services.health.addNights(generateFakeNights(TODAY, 1, { restingHr: 56 }));
  await importNights(services);
  services.clock.addDays(1);
  services.health.addNights(generateFakeNights(TODAY, 1, { restingHr: 51 }));
  await importNights(services);
  expect(listDayChecks(services.db, TODAY, '2027-02-18')).toMatchObject([
    { restingHr: 51, readiness: 'easy' },
    { readiness: 'go' },
  ]);
});

it('fills earlier nights that the watch syncs late', async () => {
  const services = await createConnectedServices(generateFakeNights(TODAY, 3));
  await importNights(services);
  services.health.addNights(generateFakeNights(TODAY, 10));
  await importNights(services);
  expect(readReadiness(services)).toMatchObject({ readiness: 'go', restingHr: { nightCount: 10 } });
});

it('keeps measurements and reports independent', async () => {
  const services = await createConnectedServices(generateFakeNights(TODAY, 1, { restingHr: 52 }));
  upsertDayReport(services.db, TODAY, { sleptBadly: true });
  await importNights(services);
  upsertDayReport(services.db, TODAY, { niggle: 'mild' });
  expect(listDayChecks(services.db, TODAY, TODAY)).toMatchObject([
    { restingHr: 52, sleptBadly: true, niggle: 'mild' },
  ]);
});

it('keeps the stored nights after access is revoked', async () => {
  const services = await createConnectedServices(generateFakeNights(TODAY, 15));
  await importNights(services);
  services.health.setAccess('denied');
  await importNights(services);
  expect(readReadiness(services).restingHr.nightCount).toBe(15);
});

it('records the error and writes no night when the health store fails', async () => {
  const services = await createConnectedServices(generateFakeNights(TODAY, 15));
  services.health.setReadFailure(true);
  await importNights(services);
  expect(readHealthStatus(services).lastError).toBe('readFailed');
  expect(listDayChecks(services.db, '2027-01-01', TODAY)).toEqual([]);
});

it('does not query the health store before the permission prompt', async () => {
  const services = await createTestServices();
  services.health.setReadFailure(true);
  await importNights(services);
  expect(readHealthStatus(services).lastError).toBeNull();
});
