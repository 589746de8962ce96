import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function submitWeight(text) {
  fireEvent.changeText(await screen.findByLabelText('Body weight'), text);
  await pressButton('Continue');
}

describe('OnboardingScreen', () => {
  it('keeps a weight outside 30–200 kg in the field with its message', async () => {
    await renderApp({ scenario: 'onboarding-no-runs' });
    await submitWeight('250');
    expect(await screen.findByText('Enter a weight between 30 and 200 kg.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('250');
  });

  it('sends a weight with a decimal comma to the server', async () => {
    const env = await renderApp({ scenario: 'onboarding-no-runs' });
    await submitWeight('70,5');
    await waitFor(() => expect(env.fakeApi.requests.at(-1).body).toEqual({ weightKg: 70.5 }));
  });

  it('shows the imported run count', async () => {
    await renderApp({ scenario: 'onboarding' });
    await submitWeight('70');
    await pressButton('Connect Apple Health');
    expect(await screen.findByText(/^Found \d\d runs$/)).toBeOnTheScreen();
  });

  it('explains watch syncing when the health store is empty', async () => {
    await renderApp({ scenario: 'onboarding-no-runs' });
    await submitWeight('70');
    await pressButton('Connect Apple Health');
    expect(await screen.findByText('No runs in Apple Health yet')).toBeOnTheScreen();
  });

  it('offers the Settings shortcut when access is denied', async () => {
    await renderApp({ scenario: 'onboarding-denied' });
    await submitWeight('70');
    await pressButton('Connect Apple Health');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('opens Today when the race is skipped', async () => {
    await renderApp({ scenario: 'onboarding-no-runs' });
    await submitWeight('70');
    await pressButton('Not now');
    await pressButton(/Skip for now/);
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
