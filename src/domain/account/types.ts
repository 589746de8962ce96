import type { DistanceUnit } from '../units/distance';

export interface AuthSession {
  token: string;
  accountId: string;
  email: string | null;
}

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
