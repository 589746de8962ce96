import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

async function openProgress(options: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Progress' }));
}

describe('ProgressScreen', () => {
  it('shows the week of a tapped bar in the hero figure', async () => {
    await openProgress({ scenario: 'progress-first-run' });
    expect(await screen.findByText('1 run · 36 min')).toBeOnTheScreen();

    const plot = screen.getByTestId('bar-chart-plot');
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 240 } } });
    fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 210 } });
    expect(screen.getByRole('heading', { name: 'Last week' })).toBeOnTheScreen();
    expect(screen.getByText('8–14 Feb')).toBeOnTheScreen();
    expect(screen.getByText('0.0')).toBeOnTheScreen();
  });

  it('labels a new best that comes from an average pace', async () => {
    await openProgress({ scenario: 'progress-first-run' });
    const name = '5K, 29:10, 16 Feb 2027, New, From average pace';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('offers Add run when there are no runs', async () => {
    await openProgress({ scenario: 'runs-empty' });
    fireEvent.press(await screen.findByRole('button', { name: 'Add your first run' }));
    expect(await screen.findByLabelText('Distance')).toBeOnTheScreen();
  });
});
