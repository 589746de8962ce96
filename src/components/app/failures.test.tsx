import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import type { DevEnvironment } from '@dev/devEnvironment';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { renderApp } from '@dev/testing/renderApp';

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

it('replaces a render error with a screen that offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({
    prepare: async (environment) => {
      const { db } = await seedAccount(environment);
      db.run(sql`drop table profile`);
    },
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
