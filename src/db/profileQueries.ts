import type { Profile, ProfileEdits } from '@/domain/account/types';
import type { TimeAnchor } from '@/domain/entitlement/trustedTime';
import type { Entitlement, Purchase, ReceiptRefusal } from '@/domain/entitlement/types';

import { SINGLE_ROW_ID, type AppDatabase } from './database';
import { entitlement, profile } from './schema/profile';

export interface ProfileRecord extends Profile {
  pendingEdits: ProfileEdits;
  dismissedNoticeIds: string[];
}

export interface EntitlementRecord extends Entitlement, TimeAnchor {
  unreportedPurchase: Purchase | null;
  receiptRefusal: ReceiptRefusal | null;
}

const DEFAULT_PROFILE: ProfileRecord = {
  weightKg: null,
  caffeineOk: false,
  isOnboarded: false,
  pendingEdits: {},
  dismissedNoticeIds: [],
};

const DEFAULT_ENTITLEMENT: EntitlementRecord = {
  tier: 'free',
  source: null,
  expiresAt: null,
  trialUsed: false,
  trustedAt: 0,
  deviceAt: 0,
  unreportedPurchase: null,
  receiptRefusal: null,
};

export function getProfile(db: AppDatabase): ProfileRecord {
  return db.select().from(profile).get() ?? DEFAULT_PROFILE;
}

export function upsertProfile(db: AppDatabase, changes: Partial<ProfileRecord>): void {
  db.insert(profile)
    .values({ id: SINGLE_ROW_ID, ...DEFAULT_PROFILE, ...changes })
    .onConflictDoUpdate({ target: profile.id, set: changes })
    .run();
}

export function getEntitlement(db: AppDatabase): EntitlementRecord {
  return db.select().from(entitlement).get() ?? DEFAULT_ENTITLEMENT;
}

export function upsertEntitlement(db: AppDatabase, changes: Partial<EntitlementRecord>): void {
  db.insert(entitlement)
    .values({ id: SINGLE_ROW_ID, ...DEFAULT_ENTITLEMENT, ...changes })
    .onConflictDoUpdate({ target: entitlement.id, set: changes })
    .run();
}
