import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import type { AppDatabase } from '@/db/database';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const SAVE_FAILED = 'That was not saved. Check your phone’s free space and try again.';

function setDiskFull(db: AppDatabase, isFull: boolean) {
  db.run(sql.raw(`PRAGMA query_only = ${isFull}`));
}

/** Launches in week 7, with a tempo run today. */
async function renderTraining({ isDiskFull = false, idleDayCount = 0 } = {}) {
  let accountId = '';
  const { services } = await renderApp({
    prepare: async (environment) => {
      const account = await seedTraining(environment, { historyWeekCount: 2 });
      accountId = account.accountId;
      environment.clock.addDays(idleDayCount);
      setDiskFull(account.db, isDiskFull);
    },
  });
  return services.openDatabase(accountId);
}

it('opens Today and each tab with a message when no write succeeds, days after the last sync', async () => {
  await renderTraining({ isDiskFull: true, idleDayCount: 3 });
  expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skip today' })).toBeOnTheScreen();
  for (const tab of screen.getAllByRole('tab')) await act(async () => fireEvent.press(tab));
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('reports a plan action that was not saved, and applies it on a retry', async () => {
  const db = await renderTraining();
  setDiskFull(db, true);
  await pressButton(/^Slept badly/);
  expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();

  setDiskFull(db, false);
  await pressButton(/^Slept badly/);
  expect(await screen.findByText('Reshaped')).toBeOnTheScreen();
});

it('keeps a form that was not saved, and saves it on a retry', async () => {
  const db = await renderTraining();
  await pressButton('I did it');
  const input = await screen.findByLabelText('Average heart rate');
  await act(async () => fireEvent.changeText(input, '148'));
  setDiskFull(db, true);
  await pressButton('Save run');
  expect(await screen.findByText(SAVE_FAILED)).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('148');

  setDiskFull(db, false);
  await pressButton('Save run');
  expect(await screen.findByRole('button', { name: /Tempo .* km, Done$/ })).toBeOnTheScreen();
});
