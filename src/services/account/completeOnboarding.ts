import type { AccountServices } from '../appServices';
import { upsertProfile } from '@/db/profileQueries';

export function completeOnboarding({ db }: Pick<AccountServices, 'db'>): void {
  upsertProfile(db, { isOnboarded: true });
}
