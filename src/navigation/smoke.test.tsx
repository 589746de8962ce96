import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

it('opens Welcome for a signed-out runner', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

it.each(['Today', 'Plan', 'Runs', 'Fueling', 'Progress'])('renders the %s tab', async (name) => {
  await renderApp({ scenario: 'week-7' });
  fireEvent.press(screen.getByRole('tab', { name }));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
