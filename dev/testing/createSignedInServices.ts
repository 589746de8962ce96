import { seedAccount, type AccountSeed } from '../scenarios/seedAccount';
import { createTestEnvironment, type TestServices } from './createTestServices';
import { loadAuthSession } from '@/services/account/authSessionStorage';

/** An account that the in-memory API knows, with its token and the controls of the fakes. */
export async function createSignedInServices(
  seed: AccountSeed,
): Promise<TestServices & { token: string }> {
  const environment = createTestEnvironment();
  const services = await seedAccount(environment, seed);
  const authSession = await loadAuthSession(services);
  if (!authSession) throw new Error('seedAccount stored no AuthSession');
  return { ...services, ...environment, token: authSession.token };
}
