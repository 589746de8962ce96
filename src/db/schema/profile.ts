import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ProfileEdits } from '@/domain/account/types';
import type {
  Entitlement,
  EntitlementSource,
  Purchase,
  ReceiptRefusal,
} from '@/domain/entitlement/types';

/** Holds one row, since each account has its own database. */
export const profile = sqliteTable('profile', {
  id: integer().primaryKey(),
  weightKg: real(),
  caffeineOk: integer({ mode: 'boolean' }).notNull(),
  isOnboarded: integer({ mode: 'boolean' }).notNull(),
  /** Edits that the server has not acknowledged. */
  pendingEdits: text({ mode: 'json' }).$type<ProfileEdits>().notNull(),
  /** The notices that the runner has closed on Today, oldest first. */
  dismissedNoticeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** Holds one row: the server's last answer, and what is needed to evaluate it offline. */
export const entitlement = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  tier: text().$type<Entitlement['tier']>().notNull(),
  source: text().$type<EntitlementSource>(),
  expiresAt: integer(),
  trialUsed: integer({ mode: 'boolean' }).notNull(),
  trustedAt: integer().notNull(),
  deviceAt: integer().notNull(),
  unreportedPurchase: text({ mode: 'json' }).$type<Purchase>(),
  receiptRefusal: text().$type<ReceiptRefusal>(),
});
