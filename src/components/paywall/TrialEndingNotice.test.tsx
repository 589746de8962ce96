import { screen } from '@testing-library/react-native';

import { seedAccount } from '@dev/scenarios/seedAccount';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const MESSAGE = /^Your trial ends on 24 February/;

async function openSixthTrialDay() {
  await renderApp({
    prepare: async (environment) => {
      await seedAccount(environment, { tier: 'trial' });
      environment.clock.addDays(5);
    },
  });
  await screen.findByText(MESSAGE);
}

it('leads from the notice of an ending trial to the subscriptions', async () => {
  await openSixthTrialDay();
  await pressButton('Keep Pro');
  expect(await screen.findByRole('button', { name: 'Subscribe for a year' })).toBeOnTheScreen();
});

it('hides the notice once it is dismissed', async () => {
  await openSixthTrialDay();
  await pressButton('Dismiss');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});
