import { getEntitlement } from '@/db/profileQueries';
import { computeSubscription, type Subscription } from '@/domain/entitlement/subscription';
import { getTrustedTime } from '@/domain/entitlement/trustedTime';

import type { AccountServices } from '../appServices';

export function readSubscription({
  db,
  clock,
}: Pick<AccountServices, 'db' | 'clock'>): Subscription {
  const record = getEntitlement(db);
  return computeSubscription(
    record,
    record.unreportedPurchase,
    getTrustedTime(record, clock.now()),
  );
}
