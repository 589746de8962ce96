import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedAccount } from '@dev/scenarios/seedAccount';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openSettings(options = { prepare: (env) => seedAccount(env) }) {
  const env = await renderApp(options);
  await pressButton('Settings');
  return env;
}

describe('SettingsScreen', () => {
  it('switches the language and sends it to the server', async () => {
    const env = await openSettings();
    fireEvent.press(await screen.findByRole('radio', { name: 'Türkçe' }));
    expect(await screen.findByText('Pro, yıllık')).toBeOnTheScreen();
    await waitFor(() => expect(env.fakeApi.requests.at(-1).body).toEqual({ locale: 'tr' }));
  });

  it('saves a weight while the server is unreachable', async () => {
    const env = await openSettings();
    env.fakeApi.state.network = 'offline';
    await pressButton(/Body weight/);
    fireEvent.changeText(await screen.findByDisplayValue('70'), '68,4');
    await pressButton('Save');
    expect(await screen.findByText('68.4 kg')).toBeOnTheScreen();
  });

  it('deletes the race only after a confirmation', async () => {
    await openSettings({ scenario: 'trial-eligible' });
    await pressButton('Delete race');
    await screen.findByText('Delete this race?');
    expect(screen.getByText('Spring Marathon', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressButton('Delete race');
    expect(await screen.findByRole('button', { name: /Set a race/ })).toBeOnTheScreen();
  });

  it('opens the store’s subscription page', async () => {
    const env = await openSettings();
    await pressButton('Manage subscription');
    expect(env.links.openedUrls).toEqual(['https://store.example/subscriptions']);
  });

  it('shows an error when the store’s subscription page does not open', async () => {
    const { links } = await openSettings();
    jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No handler for url'));
    await pressButton('Manage subscription');
    expect(await screen.findByText(/^That didn’t open/)).toBeOnTheScreen();
  });

  it('hides a lapsed runner’s race and still deletes it', async () => {
    await renderApp({ scenario: 'today-lapsed' });
    await screen.findByText('Your plan is kept');
    expect(screen.queryByText(/Spring Marathon|to go/i)).toBeNull();
    await pressButton('Settings');
    await screen.findByText('Your race and plan are kept');
    expect(screen.queryByText(/Spring Marathon/)).toBeNull();
    await pressButton('Delete race');
    await screen.findByText(/fuel plan and fuel logs go with it/);
    await pressButton('Delete race');
    expect(await screen.findByRole('button', { name: /Set a race/ })).toBeOnTheScreen();
  });

  it('explains a purchase that the server refused', async () => {
    await renderApp({ scenario: 'receipt-refused' });
    expect(await screen.findByText('We couldn’t confirm your purchase')).toBeOnTheScreen();
  });

  it('signs out to Welcome', async () => {
    const env = await openSettings();
    await pressButton(/Sign out/);
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await screen.findByText('A race plan that bends with your life.');
    expect(env.secureStorage.state.items).toEqual({});
  });
});
