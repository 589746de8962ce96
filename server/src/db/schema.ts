import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const LOCALES = ['en', 'tr'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const SUBSCRIPTION_PERIODS = ['monthly', 'annual'] as const;
export const ENTITLEMENT_SOURCES = ['trial', ...SUBSCRIPTION_PERIODS] as const;

export const localeEnum = pgEnum('locale', LOCALES);
export const distanceUnitEnum = pgEnum('distance_unit', DISTANCE_UNITS);
export const subscriptionPeriodEnum = pgEnum('subscription_period', SUBSCRIPTION_PERIODS);
export const entitlementSourceEnum = pgEnum('entitlement_source', ENTITLEMENT_SOURCES);

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** `<provider>:<subject>` of the identity that created the account. */
  authSubject: text('auth_subject').notNull().unique(),
  /** Set only once the address has been verified. */
  email: text('email').unique(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  locale: localeEnum('locale').notNull().default('en'),
  unit: distanceUnitEnum('unit').notNull().default('km'),
  weightKg: doublePrecision('weight_kg'),
  caffeineOk: boolean('caffeine_ok').notNull().default(false),
});

/** The tier is not stored: it follows from `expiresAt` and the current time. */
export const entitlements = pgTable('entitlements', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  source: entitlementSourceEnum('source'),
  expiresAt: timestamp('expires_at', { withTimezone: true }),
  trialUsed: boolean('trial_used').notNull().default(false),
});

export const purchases = pgTable(
  'purchases',
  {
    transactionId: text('transaction_id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    period: subscriptionPeriodEnum('period').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('purchases_user_id_index').on(table.userId)],
);

export const authSessions = pgTable(
  'auth_sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('auth_sessions_user_id_index').on(table.userId),
    index('auth_sessions_expires_at_index').on(table.expiresAt),
  ],
);

export const appleIdentities = pgTable(
  'apple_identities',
  {
    subject: text('subject').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    encryptedRefreshToken: text('encrypted_refresh_token').notNull(),
  },
  (table) => [index('apple_identities_user_id_index').on(table.userId)],
);

/** Not tied to an account, so that deleting one does not make its identity token usable again. */
export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text('nonce_hash').primaryKey(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const emailCodes = pgTable('email_codes', {
  emailHmac: text('email_hmac').primaryKey(),
  codeHmac: text('code_hmac').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
});

/** rate-limiter-flexible inserts by position, so the column order is fixed. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
