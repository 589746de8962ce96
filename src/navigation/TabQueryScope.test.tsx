import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { pressButton, pressControl } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const EMPTY_PROGRESS_TEXT = 'Add your first run';

/** Mounts Progress with no runs, then saves a run from the Runs tab. */
async function saveRunWhileProgressIsHidden() {
  await renderApp({ scenario: 'runs-empty' });
  await pressControl('tab', 'Progress');
  await pressControl('tab', 'Runs');
  await pressButton('Add run');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Distance'), '6'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Duration'), '36'));
  await pressButton('Save run');
  await screen.findByLabelText(/^Added run/);
}

it('does not refresh a hidden tab after a write', async () => {
  await saveRunWhileProgressIsHidden();
  expect(screen.getByText(EMPTY_PROGRESS_TEXT, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('refreshes a hidden tab when it is selected', async () => {
  await saveRunWhileProgressIsHidden();
  await pressControl('tab', 'Progress');
  expect(await screen.findByRole('button', { name: /^5K, 30:00/ })).toBeOnTheScreen();
});

it('refreshes the selected tab under a stack screen', async () => {
  await renderApp({ scenario: 'week-7' });
  await pressButton('Settings');
  await pressButton('Delete race');
  await pressButton(/^Delete/);
  expect(
    await screen.findByText('Set a race to get a plan.', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('refreshes a hidden tab that a link from Today selects', async () => {
  await renderApp({ scenario: 'today-free' });
  await pressControl('tab', 'Progress');
  await pressControl('tab', 'Runs');
  await pressButton('Add run');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Distance'), '5'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Duration'), '17'));
  await pressButton('Save run');
  await screen.findByLabelText(/^Added run/);
  await pressControl('tab', 'Today');
  await pressButton(/This week/i);
  expect(await screen.findByRole('button', { name: /^5K, 17:00/ })).toBeOnTheScreen();
});

it('refreshes Runs when its list reached its end while the tab was hidden', async () => {
  await renderApp({ scenario: 'week-7' });
  await pressControl('tab', 'Runs');
  const list = screen.UNSAFE_getByType(FlatList);
  await pressControl('tab', 'Today');
  await pressButton('I did it');
  await pressButton('Save run');
  await screen.findByRole('tab', { name: 'Today', selected: true });
  await act(async () => fireEvent(list, 'endReached'));
  await pressControl('tab', 'Runs');
  expect(await screen.findByText('Estimate')).toBeOnTheScreen();
});
