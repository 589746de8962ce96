import { generateFakeNights } from '@dev/nights-fake';
import { requireTraining, seedTraining } from '@dev/scenarios/seedTraining';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { deleteRace } from '@/services/plan/deleteRace';
import { applyPlanAction } from '@/services/plan/planActions';
import { saveRace } from '@/services/plan/saveRace';

async function openReadiness(options: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  fireEvent.press(await screen.findByRole('button', { name: /^(Readiness|Toparlanma): / }));
  await screen.findByText(/^(HOW THIS WORKS|NASIL HESAPLANIYOR\?)$/);
  return environment;
}

it('describes the chart, its average and its threshold to screen readers', async () => {
  await openReadiness({ scenario: 'readiness-easy' });
  expect(
    screen.getByLabelText(
      'Resting heart rate, last 15 nights. Lowest 48 bpm, highest 56 bpm. Last night: 56 bpm. ' +
        'Usual 50. Easy day from 55. Nights outside your range: 1.',
    ),
  ).toBeOnTheScreen();
});

it.each([
  ['readiness-easy', 'Just one night'],
  ['readiness-trend', 'A trend: 3 of the last 5 nights'],
  ['readiness-no-reading', 'No reading last night'],
  ['readiness-no-hrv', /Resting heart rate is enough on its own/],
  ['readiness-new-watch', /Nights from another device/],
])('explains %s', async (scenario, expectedText) => {
  await openReadiness({ scenario });
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

it('does not say "Good to go" during a sore niggle', async () => {
  await openReadiness({ scenario: 'readiness-recovering' });
  expect(screen.getByText('Recovery comes first')).toBeOnTheScreen();
  expect(screen.queryByText('Good to go', { includeHiddenElements: true })).toBeNull();
});

it('does not say "Good to go" on a rest day after a race', async () => {
  await openReadiness({
    prepare: async (environment) => {
      const services = await seedTraining(environment, { daysToRace: -1, leadDayCount: 34 });
      saveRace(services, { ...requireTraining(services).race, date: '2027-06-13' });
    },
  });
  expect(screen.getByText('Recovery comes first')).toBeOnTheScreen();
  expect(screen.queryByText('Good to go', { includeHiddenElements: true })).toBeNull();
});

it('says "Good to go" without a race only once an illness is ended', async () => {
  await renderApp({
    prepare: async (environment) => {
      const services = await seedTraining(environment, { daysToRace: 109 });
      applyPlanAction(services, { kind: 'illnessStart' });
      deleteRace(services);
    },
  });
  await screen.findByText('Recovery comes first');
  await pressButton(/better/);
  expect(await screen.findByText('Good to go')).toBeOnTheScreen();
});

it('formats the HRV drop in Turkish', async () => {
  await openReadiness({ scenario: 'readiness-low-hrv', language: 'tr' });
  expect(screen.getByText('%23 düşük')).toBeOnTheScreen();
});

it('imports the nights on retry after a failed read', async () => {
  const { health } = await openReadiness({
    scenario: 'readiness-no-reading',
    prepare: (environment) => environment.health.setReadFailure(true),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  health.setReadFailure(false);
  health.addNights(generateFakeNights('2027-02-17', 1));
  fireEvent.press(retryButton);
  expect(await screen.findByText('Good to go')).toBeOnTheScreen();
});
