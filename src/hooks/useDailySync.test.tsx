import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { i18n } from '@/i18n/i18n';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { seedAccount } from '@dev/scenarios/seedAccount';

it('shows no failure for a sync whose account was deleted while it ran', async () => {
  let resolveAccess;
  const access = new Promise((resolve) => (resolveAccess = resolve));
  let db;
  await renderApp({
    prepare: async (environment) => {
      ({ db } = await seedAccount(environment, { tier: 'free' }));
      jest.spyOn(environment.services.health, 'getAccess').mockReturnValue(access);
    },
  });
  await pressButton('Settings');
  await pressButton(/^Delete account/);
  await pressButton(/^Delete/);
  await screen.findByRole('button', { name: 'Continue with e-mail' });

  // The phone's driver closes the connection, so that every later query fails.
  db.run(sql`drop table health_import`);
  await act(async () => resolveAccess('denied'));

  expect(screen.queryByText(i18n.t('common.saveFailed'))).toBeNull();
});
