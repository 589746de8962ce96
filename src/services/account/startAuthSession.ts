import { openAccountServices, type AppServices } from '../appServices';
import { AccountRequestError } from './accountRequest';
import { saveAuthSession } from './authSessionStorage';
import { editProfile } from './editProfile';
import { isDeletionPending, upsertPendingDeletion } from './pendingDeletionStorage';
import { storeServerAccount } from './storeServerAccount';
import type { components } from '@/api/schema';
import { getProfile } from '@/db/profileQueries';
import type { AuthSession } from '@/domain/account/types';
import type { DistanceUnit } from '@/domain/units/distance';
import type { Language } from '@/i18n/language';

export interface SignInResult {
  authSession: AuthSession;
  /** The account's unit, which replaces the device's. */
  unit: DistanceUnit;
}

/**
 * Stores what any sign-in method returns. The app stays in `locale`, in which the runner has just
 * signed in, and the account follows it.
 */
export async function startAuthSession(
  services: AppServices,
  { token, account }: components['schemas']['AuthSession'],
  locale: Language,
): Promise<SignInResult> {
  const { user } = account;
  if (await isDeletionPending(services, user.id)) {
    // The next retry would delete whatever the runner added. It takes the newer token.
    await upsertPendingDeletion(services, { accountId: user.id, token });
    throw new AccountRequestError('deletion_pending');
  }
  const accountServices = await openAccountServices(services, user.id);
  storeServerAccount(accountServices, account);
  const { pendingEdits } = getProfile(accountServices.db);
  if (locale !== (pendingEdits.locale ?? user.locale)) editProfile(accountServices, { locale });

  const authSession = { token, accountId: user.id, email: user.email };
  await saveAuthSession(services, authSession);
  return { authSession, unit: pendingEdits.unit ?? user.unit };
}
