import type { AccountServices } from '../appServices';
import { getProfile, upsertProfile } from '@/db/profileQueries';

const MAX_DISMISSED_NOTICE_COUNT = 100;

export function dismissNotice({ db }: Pick<AccountServices, 'db'>, noticeId: string): void {
  const noticeIds = [...getProfile(db).dismissedNoticeIds, noticeId];
  upsertProfile(db, { dismissedNoticeIds: noticeIds.slice(-MAX_DISMISSED_NOTICE_COUNT) });
}
