import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

describe('Sheet', () => {
  it('hides the screen and a lower sheet from screen readers until it closes', async () => {
    await renderApp({ scenario: 'week-7' });
    await pressControl('tab', 'Plan');
    await pressButton('Adjust your plan');
    await pressButton(/^Plan time away/);
    await pressButton(/^Last day/);
    await screen.findByRole('button', { name: 'Next month' });
    expect(screen.queryByRole('button', { name: /^First day/ })).toBeNull();

    await pressButton('Close');
    expect(screen.getByRole('button', { name: /^First day/ })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull();

    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
  });
});
