import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openSession(name: RegExp) {
  await renderApp({ scenario: 'week-7' });
  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
  await pressButton(name);
}

it('refuses to move a hard session next to the long run', async () => {
  await openSession(/km tempo/);
  await pressButton(/Move or swap/);
  fireEvent.press(screen.getByRole('radio', { name: /^Friday/ }));
  expect(screen.getByRole('button', { name: 'Update my plan' })).toBeDisabled();
});

it('refuses a tune-up race longer than the long run, and keeps what was typed', async () => {
  await openSession(/^Sat 20/);
  await pressButton(/tune-up race/);
  fireEvent.changeText(screen.getByLabelText('Race distance'), '30,5');
  expect(screen.getByDisplayValue('30,5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Update my plan' })).toBeDisabled();
});

it('offers an unlinked run for the session again', async () => {
  await openSession(/^Tue 16/);
  await pressButton(/Don’t count it/);
  expect(await screen.findByRole('button', { name: 'Count it' })).toBeOnTheScreen();
});

it('offers a way back from a session that an undone race edit removed', async () => {
  await renderApp({ scenario: 'today-race-postponed' });
  await pressButton(/^Saturday/);
  await pressButton('See what changed');
  // The last Undo button belongs to the race edit.
  await pressButton('Undo');
  await pressButton('Back');
  await screen.findByText('No session on this day');
  fireEvent.press(screen.getByText('Back'));
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
