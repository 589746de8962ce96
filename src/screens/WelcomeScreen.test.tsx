import { screen, waitFor } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { updateReminder } from '@/services/reminder/updateReminder';
import { loadAuthSession } from '@/services/account/authSessionStorage';
import { requestAccountDeletion } from '@/services/account/requestAccountDeletion';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { createFakeAppleSignIn } from '@dev/appleSignIn-fake';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', measurementSystem: 'metric' }],
}));

async function renderWithApple(prepare = undefined, options = {}) {
  const appleSignIn = createFakeAppleSignIn();
  const env = await renderApp({
    ...options,
    prepare: (environment) => {
      environment.services.appleSignIn = appleSignIn;
      return prepare?.(environment);
    },
  });
  return { ...env, appleSignIn };
}

async function renderWithPendingDeletion() {
  const env = await renderWithApple(async (environment) => {
    const services = await seedAccount(environment, { tier: 'free' });
    await requestAccountDeletion(services, await loadAuthSession(services));
    environment.fakeApi.state.network = 'offline';
  });
  await screen.findByText('Account deletion is pending');
  return env;
}

describe('WelcomeScreen', () => {
  it('reports an unreachable server', async () => {
    const env = await renderWithApple();
    env.fakeApi.state.network = 'offline';
    await pressButton('Sign in with Apple');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Connect to sign in/);
  });

  it('shows no error and sends no request for a cancelled Apple sheet', async () => {
    const env = await renderWithApple();
    env.appleSignIn.state.outcome = 'cancel';
    const requestCredential = jest.spyOn(env.appleSignIn, 'requestCredential');
    await pressButton('Sign in with Apple');
    await waitFor(() => expect(requestCredential).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Sign in with Apple' });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(env.fakeApi.requests).toEqual([]);
  });

  it('sends a deletion from an earlier launch before the next sign-in', async () => {
    const env = await renderWithPendingDeletion();
    env.fakeApi.state.network = 'online';
    env.fakeApi.requests.length = 0;
    await pressButton('Sign in with Apple');
    await screen.findByLabelText('Body weight');
    expect(env.fakeApi.requests.slice(0, 2)).toMatchObject([
      { method: 'DELETE', path: '/me' },
      { method: 'POST', path: '/auth/apple' },
    ]);
  });

  it('fails a sign-in after one timeout when a pending deletion gets no response', async () => {
    const env = await renderWithPendingDeletion();
    env.fakeApi.state.network = 'hang';
    const fetch = jest.fn(env.fakeApi.fetch);
    env.services.api = createApiClient({ baseUrl: 'http://localhost', fetch, timeoutMs: 20 });
    await pressButton('Sign in with Apple');
    await screen.findByText('Connect to sign in. Check your connection and try again.');
    expect(fetch.mock.calls.map(([request]) => request.method)).toEqual(['DELETE']);
  });

  it('reports no deletion for a secure-storage failure when none was requested', async () => {
    const env = await renderWithApple();
    env.secureStorage.state.isFailing = true;
    await pressButton('Sign in with Apple');
    await screen.findByText(/^Signing in with Apple didn’t work/);
    expect(screen.queryByText('Deleting didn’t finish')).toBeNull();
  });

  it('reports a secure-storage failure during a pending deletion', async () => {
    const env = await renderWithPendingDeletion();
    env.secureStorage.state.isFailing = true;
    await pressButton('Try again');
    expect(await screen.findByText('Deleting didn’t finish')).toBeOnTheScreen();
  });

  it('reports a deletion from an earlier launch whose database cannot be deleted', async () => {
    await renderWithApple(async (environment) => {
      const services = await seedAccount(environment, { tier: 'free' });
      await requestAccountDeletion(services, await loadAuthSession(services));
      jest
        .spyOn(environment.services, 'deleteDatabase')
        .mockRejectedValue(new Error('SQLITE_IOERR'));
    });
    expect(await screen.findByText('Deleting didn’t finish')).toBeOnTheScreen();
  });

  it('shows a second account none of the first one’s cached data, reminders or unit', async () => {
    const env = await renderWithApple(
      async (environment) => {
        const services = await seedTraining(environment, { account: { weightKg: 64 } });
        await updateReminder(services, { isEnabled: true }, '');
      },
      { unit: 'mi' },
    );
    await waitFor(() => expect(env.notifications.state.scheduled).not.toEqual([]));
    await pressButton('Settings');
    await screen.findByText('64 kg');
    await pressButton(/Sign out/);
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await pressButton('Sign in with Apple');

    expect(await screen.findByLabelText('Body weight')).toHaveDisplayValue('');
    expect(usePreferencesStore.getState().unit).toBe('km');
    expect(env.notifications.state.scheduled).toEqual([]);
  });
});
