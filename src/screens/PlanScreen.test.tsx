import { screen } from '@testing-library/react-native';

import { seedTraining } from '@dev/scenarios/seedTraining';
import { pressControl } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

it.each([
  [60, 'Goal 4:00'],
  [30, 'Stretch goal 4:00'],
])('labels the marathon goal of a runner on %i km a week "%s"', async (weeklyKm, expectedLabel) => {
  await renderApp({ prepare: (environment) => seedTraining(environment, { weeklyKm }) });
  await pressControl('tab', 'Plan');
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
