import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

async function openWatchFace(scenario: string) {
  await renderApp({ scenario });
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Watch view/ }));
  return screen.findByTestId('watch-face');
}

describe('WatchScreen', () => {
  it('draws the date, readiness and session of today', async () => {
    expect(await openWatchFace('week-7')).toHaveTextContent(/^WED 1767 dGood to goTempo/);
  });

  it('resizes the face from 208 to 162 points', async () => {
    const face = await openWatchFace('progress-first-run');
    expect(face).toHaveStyle({ width: 208 });
    fireEvent.press(screen.getByRole('radio', { name: '40 mm' }));
    expect(face).toHaveStyle({ width: 162 });
  });
});
