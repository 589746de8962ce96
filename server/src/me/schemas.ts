import { z } from '@hono/zod-openapi';

import { DISTANCE_UNITS, ENTITLEMENT_SOURCES, LOCALES } from '../db/schema';

const MIN_WEIGHT_KG = 30;
const MAX_WEIGHT_KG = 200;

export const localeSchema = z.enum(LOCALES).openapi('Locale');
export const unitSchema = z.enum(DISTANCE_UNITS).openapi('DistanceUnit');
const weightKgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);

const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable(),
    createdAt: z.iso.datetime(),
    locale: localeSchema,
    unit: unitSchema,
    weightKg: weightKgSchema.nullable().describe('null until the runner has entered a weight'),
    caffeineOk: z.boolean(),
  })
  .openapi('User');

const entitlementSchema = z
  .object({
    tier: z.enum(['free', 'pro']).describe('pro while serverTime is before expiresAt'),
    source: z.enum(ENTITLEMENT_SOURCES).nullable().describe('Kept after Pro has lapsed'),
    expiresAt: z.iso.datetime().nullable().describe('Kept after Pro has lapsed'),
    trialUsed: z.boolean(),
  })
  .openapi('Entitlement');

export const accountSchema = z
  .object({ user: userSchema, entitlement: entitlementSchema, serverTime: z.iso.datetime() })
  .openapi('Account');

export const userUpdateSchema = z
  .strictObject({
    locale: localeSchema,
    unit: unitSchema,
    weightKg: weightKgSchema,
    caffeineOk: z.boolean(),
  })
  .partial()
  .openapi('UserUpdate');

export type Locale = z.infer<typeof localeSchema>;
export type Account = z.infer<typeof accountSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
