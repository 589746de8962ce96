import { seedTraining } from '@dev/scenarios/seedTraining';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { getToday } from '@/services/clock';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

it.each([
  ['today-long', /^Gels at 20, .* min, to practise 60 g\/h/],
  ['today-run-walk', '8 × 90 s run'],
  ['today-no-paces', 'By feel'],
  ['today-lead-in', 'LEAD-IN'],
  ['today-gap', 'Welcome back'],
  ['today-missed-weekday', 'Wednesday’s run hasn’t happened for three weeks.'],
  ['today-race-day', 'Likely finish'],
  ['today-after-race', 'You did it'],
  ['today-after-race-no-run', 'Add my result'],
  ['today-no-race', 'Set a race to get a plan.'],
  ['today-no-race-ill', /^Run again only when you feel well/],
  ['today-free', 'Last run'],
])('shows %s', async (scenario, expectedText) => {
  await renderApp({ scenario });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('marks a goal on race day that is faster than the likely finish', async () => {
  await renderApp({
    prepare: (environment) =>
      seedTraining(environment, { daysToRace: 0, setup: { goalTimeSec: 3 * 3600 } }),
  });
  expect(await screen.findByText('Stretch goal')).toBeOnTheScreen();
});

it('labels the finish of an underprepared runner a best case on race day', async () => {
  await renderApp({ scenario: 'today-race-day-short' });
  await screen.findByText('Plan for a careful race');
  expect(screen.getByText('Best-case finish')).toBeOnTheScreen();
});

it('marks the goal of an underprepared runner as a stretch on race day', async () => {
  await renderApp({ scenario: 'today-race-day-short' });
  expect(screen.getByText('Stretch goal')).toBeOnTheScreen();
});

it('hides the session from a lapsed runner, and says that the plan is kept', async () => {
  await renderApp({ scenario: 'today-lapsed' });
  expect(screen.getByText('Your plan is kept')).toBeOnTheScreen();
  expect(screen.queryByText(/tempo/i)).toBeNull();
});

it('shows a free runner the distance of this week and the streak', async () => {
  await renderApp({ scenario: 'progress-first-run' });
  expect(await findButton(/^Progress/)).toHaveTextContent(
    /This week\s*6\.2\s*km.*Current streak\s*1\s*day$/,
  );
});

it('undoes "Slept badly" on a second press', async () => {
  await renderApp({ scenario: 'today-slept-badly' });
  expect(screen.getByText('Reshaped')).toBeOnTheScreen();
  await pressButton('Slept badly, noted today');
  expect(await findButton(/Tempo .* km, Planned$/)).toBeOnTheScreen();
});

it('restores the session when the runner keeps the original', async () => {
  await renderApp({ scenario: 'today-readiness-easy' });
  await pressButton('Keep the original');
  expect(await screen.findByText(/^You kept the original/)).toBeOnTheScreen();
});

it('offers a free day first when skipping, and moves the run there', async () => {
  await renderApp({ scenario: 'today-tempo' });
  await pressButton('Skip today');
  expect(screen.getByRole('radio', { name: /^Move to/, checked: true })).toBeOnTheScreen();
  await pressButton('Move my run');
  expect(await findButton(/Tempo .* km, Reshaped$/)).toBeOnTheScreen();
});

it('counts a suggested run with one press', async () => {
  await renderApp({ scenario: 'today-link' });
  await pressButton('Count it');
  expect(await findButton(/Tempo .* km, Done$/)).toBeOnTheScreen();
});

it('ends an illness from its follow-up', async () => {
  await renderApp({ scenario: 'today-ill' });
  await pressButton('I’m better, no fever');
  expect(await screen.findByText('Good to go')).toBeOnTheScreen();
});

it('disables the actions until the plan has been brought up to today', async () => {
  await renderApp({
    scenario: 'today-tempo',
    prepare: ({ clock, health }) => {
      clock.addDays(1);
      health.getAccess = () => new Promise(() => undefined);
    },
  });
  expect(screen.getByText('UPDATING…')).toBeOnTheScreen();
  expect(await findButton('Slept badly')).toBeDisabled();
});

it('marks the session missed at midnight while the app is open', async () => {
  const { clock } = await renderApp({
    scenario: 'today-tempo',
    // The fake clock is stopped, so the midnight timer repeats at this interval until it moves.
    prepare: ({ clock }) => {
      clock.setDate(getToday(clock), 24 * 60 - 1);
      clock.setNow(clock.now() + 59_800);
    },
  });
  expect(await findButton(/Tempo .* km, Planned$/)).toBeOnTheScreen();

  clock.addMinutes(1);

  expect(await findButton(/Tempo .* km, Missed$/)).toBeOnTheScreen();
  expect(screen.getByText(/run is dropped, with nothing to make up/)).toBeOnTheScreen();
});

it('opens race set-up for a free runner without a race', async () => {
  await renderApp({ scenario: 'progress-first-run' });
  await pressButton('Set a race');
  expect(await screen.findByText('What are you training for?')).toBeOnTheScreen();
});
