import { fireEvent, screen } from '@testing-library/react-native';

import { getProfile } from '@/db/profileQueries';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { renderApp } from '@dev/testing/renderApp';

async function openSettingsAfterTrial({ dayCount, network }) {
  await renderApp({
    prepare: async (env) => {
      await seedAccount(env, { tier: 'trial' });
      env.clock.addDays(dayCount);
      env.fakeApi.state.network = network;
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
}

describe('useAccountSync', () => {
  it('returns to Welcome on a revoked token and keeps the local data', async () => {
    let services;
    await renderApp({
      prepare: async (env) => {
        services = await seedAccount(env, { weightKg: 64 });
        env.fakeApi.revokeTokens();
      },
    });
    expect(await screen.findByText(/^Your sign-in has ended/)).toBeOnTheScreen();
    expect(getProfile(services.db)).toMatchObject({ weightKg: 64, isOnboarded: true });
  });

  it('keeps Pro in the grace period while offline', async () => {
    await openSettingsAfterTrial({ dayCount: 8, network: 'offline' });
    expect(await screen.findByText(/^Go online by 27 Feb 2027/)).toBeOnTheScreen();
  });

  it('ends Pro when the server confirms the expiry', async () => {
    await openSettingsAfterTrial({ dayCount: 8, network: 'online' });
    expect(await screen.findByText('Pro has ended')).toBeOnTheScreen();
  });
});
