import { getEntitlement, upsertEntitlement } from '@/db/profileQueries';
import { advanceTimeAnchor } from '@/domain/entitlement/trustedTime';

import type { AccountServices } from '../appServices';

/** Stores the time that has passed, so that setting the device clock back cannot return it. */
export function recordElapsedTime({ db, clock }: Pick<AccountServices, 'db' | 'clock'>): void {
  const timeAnchor = advanceTimeAnchor(getEntitlement(db), clock.now());
  try {
    upsertEntitlement(db, timeAnchor);
  } catch {
    // A full disk must not close the app. The next call covers this interval too.
  }
}
