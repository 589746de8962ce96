import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openRun(name: RegExp, options: Parameters<typeof renderApp>[0] = {}) {
  const environment = await renderApp({ scenario: 'coach-runs', ...options });
  fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
  await pressButton(name);
  return environment;
}

describe('RunDetailScreen', () => {
  it('shows the coach note and expands the splits', async () => {
    await openRun(/Tuesday 16 February/);
    expect(await screen.findByText(/^You ran 5 fast repeats/)).toBeOnTheScreen();
    await pressButton('Show all 10 splits');
    expect(screen.getByLabelText(/^9\.4 km: /)).toBeOnTheScreen();
  });

  it('offers a way back from a run that was deleted in the health store', async () => {
    const { health } = await openRun(/Tuesday 16 February/);
    for (const change of health.state.changes) {
      if ('run' in change) health.deleteRun(change.run.externalId);
    }
    await act(async () => focusManager.onFocus());
    await screen.findByText('This run is gone');
    fireEvent.press(screen.getByText('Back'));
    expect(await screen.findByRole('tab', { name: 'Runs' })).toBeOnTheScreen();
  });

  it('locks the coach for a free runner', async () => {
    await openRun(/Tuesday 16 February/, { scenario: 'runs-history' });
    expect(await screen.findByText('Unlock the coach')).toBeOnTheScreen();
    expect(screen.queryByText('ONE THING TO TRY')).toBeNull();
  });

  it('removes the personal bests of an excluded run', async () => {
    await openRun(/Friday 12 February/);
    expect(await screen.findAllByText('Personal best')).toHaveLength(4);
    fireEvent.press(screen.getByRole('switch', { name: 'Leave out of personal bests' }));
    await waitFor(() => expect(screen.queryByText('Personal best')).toBeNull());
  });

  it('updates the note after a run is edited in miles', async () => {
    await openRun(/^Added run/, { unit: 'mi' });
    await pressButton('Edit run');
    fireEvent.changeText(await screen.findByLabelText('Duration'), '32:30');
    await pressButton('Save run');
    expect(await screen.findByText(/^You ran 4 mi in 32:30, at 8:03\/mi/)).toBeOnTheScreen();
  });
});
