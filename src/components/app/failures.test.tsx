import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';

import type { DevEnvironment } from '@dev/devEnvironment';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => undefined) }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const SLOW_LOAD_MS = 500;

function waitForSlowLoad() {
  return new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_MS));
}

async function failFirstOpen(environment: DevEnvironment) {
  await seedAccount(environment);
  jest.spyOn(environment.services, 'openDatabase').mockRejectedValueOnce(new Error('disk full'));
}

it('explains a database that does not open', async () => {
  await renderApp({ prepare: failFirstOpen });
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

it('opens Today when a retry opens the database', async () => {
  await renderApp({ prepare: failFirstOpen });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the sign-in when secure storage is unreadable, and opens Today on a retry', async () => {
  await renderApp({
    prepare: async (environment) => {
      await seedAccount(environment);
      jest.spyOn(environment.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    },
  });
  expect(screen.getByText('Your sign-in could not be read')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the splash screen over a secure-storage failure until the fonts have loaded', async () => {
  const events: string[] = [];
  jest.mocked(hide).mockImplementationOnce(() => events.push('splashHidden'));
  jest.mocked(loadAsync).mockImplementationOnce(async () => {
    await waitForSlowLoad();
    events.push('fontsLoaded');
  });
  await renderApp({ scenario: 'secure-storage-failure' });
  expect(events).toEqual(['fontsLoaded', 'splashHidden']);
});

it('first shows a secure-storage failure in the stored language', async () => {
  const storedJson = JSON.stringify({ state: { language: 'tr', unit: 'km' }, version: 0 });
  const readSlowly = () => waitForSlowLoad().then(() => storedJson);
  await renderApp({
    scenario: 'secure-storage-failure',
    // `restorePreferences` reads the item, and `rehydrate` reads it again.
    prepare: () =>
      jest
        .mocked(AsyncStorage.getItem)
        .mockImplementationOnce(readSlowly)
        .mockImplementationOnce(readSlowly),
  });
  expect(screen.getByRole('button', { name: 'Tekrar dene' })).toBeOnTheScreen();
});

it('leads from a permanently unreadable sign-in to Welcome', async () => {
  await renderApp({
    prepare: async (environment) => {
      await seedAccount(environment);
      environment.secureStorage.state.items.authSession = '{';
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Sign in again' }));
  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

it('opens Today when the preferences are unreadable', async () => {
  await renderApp({
    prepare: async (environment) => {
      await seedAccount(environment);
      jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk full'));
    },
  });
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('replaces a render error with a screen whose retry opens Today', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await renderApp({
    prepare: async (environment) => {
      const { db } = await seedAccount(environment);
      db.run(sql`alter table profile rename to hidden_profile`);
    },
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  (await services.openDatabase('account-1')).run(sql`alter table hidden_profile rename to profile`);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
