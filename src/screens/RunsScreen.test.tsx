import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DevEnvironment } from '@dev/devEnvironment';
import { generateRun } from '@dev/runs/generateRun';
import { renderApp } from '@dev/testing/renderApp';

async function openRuns(options: Parameters<typeof renderApp>[0], tabName = 'Runs') {
  const environment = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  return environment;
}

function addTwoRuns({ health, clock }: DevEnvironment) {
  const options = { kind: 'easy', timeZone: clock.getTimeZone() } as const;
  health.addRuns([
    { ...generateRun({ ...options, date: '2027-02-15', distanceKm: 5 }), durationSec: 1800 },
    {
      ...generateRun({ ...options, date: '2027-02-16', distanceKm: 8.5, startMinute: 18 * 60 }),
      durationSec: 3060,
    },
  ]);
}

describe('RunsScreen', () => {
  it('lists imported runs newest first', async () => {
    await openRuns({ scenario: 'runs-empty', prepare: addTwoRuns });
    const titles = await screen.findAllByText(/^(Morning|Evening) run$/);
    expect(titles.map((title) => title.props.children)).toEqual(['Evening run', 'Morning run']);
  });

  it('totals the runs of a week', async () => {
    await openRuns({ scenario: 'runs-empty', prepare: addTwoRuns });
    expect(await screen.findByRole('heading', { name: 'THIS WEEK' })).toHaveTextContent(
      /13\.5 km2 runs · 1 h 21 min$/,
    );
  });

  it('formats totals in Turkish and in miles', async () => {
    await openRuns(
      { scenario: 'runs-empty', prepare: addTwoRuns, language: 'tr', unit: 'mi' },
      'Koşular',
    );
    expect(await screen.findByRole('heading', { name: 'BU HAFTA' })).toHaveTextContent(
      /8,4 mil2 koşu · 1 sa 21 dk$/,
    );
  });

  it('offers Add run when there are no runs', async () => {
    await openRuns({ scenario: 'runs-empty' });
    fireEvent.press(await screen.findByRole('button', { name: 'Add your first run' }));
    expect(await screen.findByLabelText('Distance')).toBeOnTheScreen();
  });

  it('imports runs after connecting from the banner', async () => {
    await openRuns({ scenario: 'health-not-connected' });
    fireEvent.press(await screen.findByRole('button', { name: 'Connect Apple Health' }));
    expect(await screen.findByText(/^\d+ RUNS FROM APPLE HEALTH$/)).toBeOnTheScreen();
  });

  it('opens the system settings when access is denied', async () => {
    const { health } = await openRuns({ scenario: 'health-denied' });
    const openSettings = jest.spyOn(health, 'openSettings');
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });

  it('removes the read failure banner after a successful retry', async () => {
    const { health } = await openRuns({ scenario: 'health-read-failure' });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    health.setReadFailure(false);
    fireEvent.press(retryButton);
    await waitFor(() => expect(screen.queryByText(/did not answer|Bringing in/)).toBeNull());
  });
});
