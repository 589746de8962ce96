import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { getProfile } from '@/db/profileQueries';
import { dismissNotice } from '@/services/account/dismissNotice';

export function useDismissedNoticeIds(): string[] {
  return useLocalQuery(['dismissedNoticeIds'], ({ db }) => getProfile(db).dismissedNoticeIds);
}

export function useDismissNotice(): (noticeId: string) => void {
  return useLocalMutation(dismissNotice).mutate;
}
