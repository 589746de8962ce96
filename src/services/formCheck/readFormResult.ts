import type { AccountServices } from '../appServices';
import { type FormCheck, getFormCheck, listFormChecks } from '@/db/formCheckQueries';

export interface FormResult {
  formCheck: FormCheck;
  /** Null when the file is missing. */
  clipUri: string | null;
  previousCheck: FormCheck | null;
}

export function readFormResult(
  { db, accountId, clipFiles }: Pick<AccountServices, 'db' | 'accountId' | 'clipFiles'>,
  id: string,
): FormResult | null {
  const formCheck = getFormCheck(db, id);
  if (!formCheck) return null;
  const [previousCheck = null] = listFormChecks(db, 1, formCheck.createdAt);
  return { formCheck, clipUri: clipFiles.getClipUri(accountId, formCheck.clipName), previousCheck };
}
