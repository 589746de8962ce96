import { useLocalQuery } from './useLocalQuery';
import { getProfile } from '@/db/profileQueries';
import type { Profile } from '@/domain/account/types';

export function useProfile(): Profile {
  return useLocalQuery(['profile'], ({ db }) => getProfile(db));
}
