import type { AccountServices } from '../appServices';
import { getProfile, upsertProfile } from '@/db/profileQueries';
import type { ProfileEdits } from '@/domain/account/types';

/** Applies `edits` on the device, and queues them for `syncAccount`. */
export function editProfile({ db }: Pick<AccountServices, 'db'>, edits: ProfileEdits): void {
  const { weightKg, caffeineOk, pendingEdits } = getProfile(db);
  upsertProfile(db, {
    weightKg: edits.weightKg ?? weightKg,
    caffeineOk: edits.caffeineOk ?? caffeineOk,
    pendingEdits: { ...pendingEdits, ...edits },
  });
}
