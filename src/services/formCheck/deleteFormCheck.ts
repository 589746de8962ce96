import type { AccountServices } from '../appServices';
import { deleteFormCheckRow, getFormCheck } from '@/db/formCheckQueries';

export function deleteFormCheck(
  { db, accountId, clipFiles }: Pick<AccountServices, 'db' | 'accountId' | 'clipFiles'>,
  id: string,
): void {
  const formCheck = getFormCheck(db, id);
  if (!formCheck) return;
  // The file goes first: after a failure the row remains, so the runner can retry.
  clipFiles.deleteClip(accountId, formCheck.clipName);
  deleteFormCheckRow(db, id);
}
