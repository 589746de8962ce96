import type { DistanceUnit } from '../units/distance';

export interface AuthSession {
  token: string;
  accountId: string;
  email: string | null;
}

/** An account that the runner has deleted, and that the server may still hold. */
export type PendingDeletion = Pick<AuthSession, 'accountId' | 'token'>;

export interface Profile {
  weightKg: number | null;
  caffeineOk: boolean;
  isOnboarded: boolean;
}

/** Changes to the settings that the server also stores. */
export interface ProfileEdits {
  weightKg?: number;
  caffeineOk?: boolean;
  unit?: DistanceUnit;
  locale?: 'en' | 'tr';
}
